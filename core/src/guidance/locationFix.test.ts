import { createFix, createLineTrack, replayFixes, simulatePath } from '../../test/rideSimulation';

const STRAIGHT = createLineTrack([0, 0], [5000, 0]);
const firstFixes = simulatePath([
  [0, 0],
  [100, 0],
]);
const lastMs = firstFixes.at(-1).timestampMs;

test.each([
  {
    name: 'one fix 5 km away',
    fixes: [createFix([100, 5000], lastMs + 1000), createFix([110, 0], lastMs + 2000)],
    expectedM: 110,
  },
  {
    name: '20 s of fixes with 100 m accuracy',
    fixes: Array.from({ length: 21 }, (_, index) =>
      createFix([100, 80], lastMs + 1000 * (index + 1), { accuracyM: 100 }),
    ),
    expectedM: 100,
  },
  {
    name: '120 s without fixes, then one 500 m ahead',
    fixes: [createFix([600, 0], lastMs + 120_000)],
    expectedM: 600,
  },
  { name: 'a late fix', fixes: [createFix([150, 0], lastMs - 1)], expectedM: 100 },
  { name: 'a duplicate timestamp', fixes: [createFix([150, 0], lastMs)], expectedM: 100 },
])('$name: stays active with traveledM=$expectedM', ({ fixes, expectedM }) => {
  const states = replayFixes(STRAIGHT, [...firstFixes, ...fixes]);

  expect(new Set(states.map(state => state.status))).toEqual(new Set(['active']));
  expect(states.at(-1).record.traveledM).toBeCloseTo(expectedM, 0);
});

test.each([
  { accuracyM: 50, expected: false },
  { accuracyM: 51, expected: true },
])('accuracyM=$accuracyM sets isSignalWeak=$expected', ({ accuracyM, expected }) => {
  const [state] = replayFixes(STRAIGHT, [createFix([0, 0], 0, { accuracyM })]);

  expect(state.isSignalWeak).toBe(expected);
});

test('a stale first position is corrected by two fixes that agree', () => {
  const states = replayFixes(STRAIGHT, [
    createFix([0, 9000], 0),
    createFix([0, 0], 1000),
    createFix([5, 0], 2000),
  ]);

  expect(states.at(-1).status).toBe('active');
});

test('after a signal loss around a bend, the progress catches up with the first fix', () => {
  const bend = createLineTrack([0, 0], [600, 0], [600, 2000]);

  const states = replayFixes(bend, [...firstFixes, createFix([600, 500], lastMs + 200_000)]);

  expect(states.at(-1).progressM).toBeCloseTo(1100, 0);
});

test('a break is not riding time', () => {
  const states = replayFixes(STRAIGHT, [...firstFixes, createFix([105, 0], lastMs + 3_600_000)]);

  expect(states.at(-1).record.ridingTimeS).toBeLessThan(30);
});
