import { createLineRoute, createLineTrack, type Point } from '../../test/rideSimulation';
import { createNode, createPosition } from '../../test/routeBuilders';
import { toCoordinate } from '../geometry/position';
import type { RideRoute } from './ridePlan';
import { isRoundTrip, rotateRoundTrip } from './rotateRoundTrip';
import { createManeuver } from './track';

/** 4 km, with a left turn at each corner. */
const SQUARE: Point[] = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [0, 0],
];

function rotateSquare(values: Partial<RideRoute>, gaps = []) {
  return rotateRoundTrip({ title: 'Square', route: createLineRoute(SQUARE, values), gaps }, 1500);
}

const near = (distM: number) => expect.closeTo(distM, -1);

test.each([
  [49, true],
  [51, false],
])('a line that ends %d m from its start is a round trip: %s', (northM, expected) => {
  expect(isRoundTrip(createLineTrack([0, 0], [1000, 0], [0, northM]))).toBe(expected);
});

test('the line starts and ends at the new start', () => {
  const { coordinates } = rotateSquare({}).route.geometry;

  const expected = toCoordinate(createPosition(1000, 500)).map(value => expect.closeTo(value, 4));
  expect([coordinates[0], coordinates.at(-1)]).toEqual([expected, expected]);
});

test('the turns keep their order, with a new one at the former start', () => {
  const { maneuvers } = rotateSquare({
    maneuvers: [
      createManeuver('depart', 0),
      createManeuver('sharpLeft', 1000),
      createManeuver('keepLeft', 2000),
      { ...createManeuver('arrive', 4000), nodeNumber: 7 },
    ],
  }).route;

  expect(maneuvers).toMatchObject([
    { type: 'keepLeft', distM: near(500) },
    { type: 'left', distM: near(2500), nodeNumber: 7 },
    { type: 'sharpLeft', distM: near(3500) },
  ]);
});

test('a bare line gets no maneuver', () => {
  expect(rotateSquare({}).route.maneuvers).toEqual([]);
});

test('the node at the former start is passed once', () => {
  const [start, far] = [createNode(7, createPosition(0)), createNode(8, createPosition(0, 1000))];

  const { nodes } = rotateSquare({
    nodes: [
      { ...start, distM: 0 },
      { ...far, distM: 3000 },
      { ...start, distM: 4000 },
    ],
  }).route;

  expect(nodes).toMatchObject([
    { number: 8, distM: near(1500) },
    { number: 7, distM: near(2500) },
  ]);
});

test('a stretch that holds the new start is split between both ends', () => {
  const { gaps } = rotateSquare({}, [{ startM: 1000, endM: 2000 }]);

  expect(gaps).toEqual([
    { startM: 0, endM: 500 },
    { startM: near(3500), endM: near(4000) },
  ]);
});
