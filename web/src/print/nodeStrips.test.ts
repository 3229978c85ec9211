import { getNodeStrips, ROWS_PER_STRIP } from './nodeStrips';

function buildRoute(nodeDistancesM, distanceM) {
  return { nodes: nodeDistancesM.map((distM, index) => ({ number: index + 1, distM })), distanceM };
}

test('the legs before the first and after the last node are rows', () => {
  expect(getNodeStrips(buildRoute([400, 1500], 2000))).toEqual([
    [
      { label: 'start', legDistanceM: null, distM: 0 },
      { label: 1, legDistanceM: 400, distM: 400 },
      { label: 2, legDistanceM: 1100, distM: 1500 },
      { label: 'finish', legDistanceM: 500, distM: 2000 },
    ],
  ]);
});

test('a route from node to node has only node rows', () => {
  const [strip] = getNodeStrips(buildRoute([0, 1500], 1510));

  expect(strip.map(row => row.label)).toEqual([1, 2]);
});

test('a further strip starts with the leg that leads to its first node', () => {
  const distancesM = Array.from({ length: ROWS_PER_STRIP + 1 }, (_, index) => index * 1000);

  const [, secondStrip] = getNodeStrips(buildRoute(distancesM, distancesM.at(-1)));

  expect(secondStrip).toMatchObject([{ label: ROWS_PER_STRIP + 1, legDistanceM: 1000 }]);
});

test('a route without nodes has no strip', () => {
  expect(getNodeStrips(buildRoute([], 2000))).toEqual([]);
});
