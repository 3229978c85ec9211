import { createNode, createPosition } from '../../test/routeBuilders';
import { EMPTY_PLAN, getSearchOrigin, isAppendedAtOnce } from './plan';
import { createWaypoint } from './plannerSlice';
import { createMapPoint, createNodePoint } from './planPoints';

const MAP_CENTER = createPosition(0);
const NODE = createNodePoint(createNode(42, createPosition(5000)));

test.each([
  ['node', NODE, true],
  ['node', createMapPoint(MAP_CENTER), false],
  ['door', NODE, false],
] as const)('only node mode appends a searched node at once (%#)', (planMode, point, expected) => {
  expect(isAppendedAtOnce({ ...EMPTY_PLAN, planMode }, point)).toBe(expected);
});

test.each([
  ['node', NODE.lon],
  ['door', MAP_CENTER.lon],
] as const)('a search in %s mode ranks from lon=%d', (planMode, expectedLon) => {
  const plan = { ...EMPTY_PLAN, planMode, waypoints: [createWaypoint(NODE)] };

  expect(getSearchOrigin(plan, MAP_CENTER).lon).toBe(expectedLon);
});
