import { createPosition } from '../../test/routeBuilders';
import { toCoordinate } from '../geometry/position';
import { MAX_LINE_POINT_COUNT, toTrackLine } from './trackLine';

const createSegment = (...eastValuesM) => eastValuesM.map(eastM => createPosition(eastM));

test('points on a straight are dropped and corners are kept', () => {
  const corners = [createPosition(0), createPosition(100), createPosition(100, 100)];
  const segment = [corners[0], createPosition(50, 1), corners[1], corners[2]];

  expect(toTrackLine({ segments: [segment] }).geometry.coordinates).toEqual(
    corners.map(toCoordinate),
  );
});

test('the connection between two segments is a gap', () => {
  const { gaps } = toTrackLine({ segments: [createSegment(0, 100), createSegment(600, 700)] });

  expect(gaps).toEqual([{ startM: expect.closeTo(100), endM: expect.closeTo(600) }]);
});

test('segments that touch have no gap', () => {
  const { gaps } = toTrackLine({ segments: [createSegment(0, 100), createSegment(100, 200)] });

  expect(gaps).toEqual([]);
});

test('a long zigzag is reduced to the point limit of the server', () => {
  const zigzag = Array.from({ length: 30_000 }, (_, index) =>
    createPosition(index * 5, (index % 2) * 3),
  );

  const { coordinates } = toTrackLine({ segments: [zigzag] }).geometry;

  expect(coordinates.length).toBeLessThanOrEqual(MAX_LINE_POINT_COUNT);
});
