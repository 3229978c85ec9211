import { createPosition, REGION } from '../../test/routeBuilders';
import { isInsideBox } from '../geometry/position';
import { toTrackLine } from '../gpx/trackLine';
import { CORRIDOR_MARGIN_M, getCorridorAreas } from './corridor';

function getDetailAreas(...segments) {
  const { geometry, gaps } = toTrackLine({ segments });
  const areas = getCorridorAreas({ route: { geometry }, gaps }, REGION.boundingBox);
  return areas.filter(({ maxZoom }) => maxZoom === 14);
}

const isCovered = (areas, position) => areas.some(({ box }) => isInsideBox(position, box));
const DIAGONAL = [createPosition(0), createPosition(20_000, 20_000)];

test('the margin is covered along the whole line', () => {
  const areas = getDetailAreas(DIAGONAL);

  const edge = Array.from({ length: 401 }, (_, index) =>
    createPosition(index * 50, index * 50 + CORRIDOR_MARGIN_M),
  );
  expect(edge.filter(position => !isCovered(areas, position))).toEqual([]);
});

test('the far corner of the bounding box is left out', () => {
  expect(isCovered(getDetailAreas(DIAGONAL), createPosition(20_000, 0))).toBe(false);
});

test('a gap is left out', () => {
  const areas = getDetailAreas(
    [createPosition(0), createPosition(100)],
    [createPosition(20_000), createPosition(20_100)],
  );

  expect([0, 10_000, 20_100].map(eastM => isCovered(areas, createPosition(eastM)))).toEqual([
    true,
    false,
    true,
  ]);
});

test('a line outside the region has no area', () => {
  expect(getDetailAreas([createPosition(90_000), createPosition(95_000)])).toEqual([]);
});
