import { getNodeSequence, truncateSequence } from './nodeSequence';

test('each node after the first has the distance from its predecessor', () => {
  const sequence = getNodeSequence([
    { number: 41, distM: 300 },
    { number: 44, distM: 2500 },
  ]);

  expect(sequence.map(item => item.legDistanceM)).toEqual([null, 2200]);
});

test.each([
  [4, { visibleItems: [1, 2, 3, 4], hiddenCount: 0 }],
  [3, { visibleItems: [1, 2], hiddenCount: 2 }],
])('4 items in %d slots', (slotCount, expected) => {
  expect(truncateSequence([1, 2, 3, 4], slotCount)).toEqual(expected);
});
