import { createPosition } from '../../test/routeBuilders';
import { getBoundingBox, toCoordinate } from '../geometry/position';
import { addSideClearance, isBoxUncovered } from './planCamera';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, right: 0, bottom: 100, left: 0 };
/** About 11.8 m per pixel at this latitude. */
const CAMERA = { center: createPosition(0), zoom: 12, insets: INSETS };

test.each([
  ['2 km to the east is on screen', createPosition(2000), 100, true],
  ['3 km to the east is off screen', createPosition(3000), 100, false],
  ['2 km to the south is above a low sheet', createPosition(0, -2000), 100, true],
  ['2 km to the south is behind a sheet that has grown', createPosition(0, -2000), 300, false],
])('%s', (_, position, bottom, isExpectedUncovered) => {
  const box = getBoundingBox([CAMERA.center, position].map(toCoordinate));

  const isUncovered = isBoxUncovered(box, CAMERA, { size: SIZE, insets: { ...INSETS, bottom } });

  expect(isUncovered).toBe(isExpectedUncovered);
});

test('a widened box keeps the clearance on each side of the plan', () => {
  // The margins leave 336 px, so that 2.4 degrees take 240 px.
  const box = { west: 5, south: 51, east: 7.4, north: 52 };

  const widened = addSideClearance(box, { size: SIZE, insets: INSETS, sideClearancePx: 48 });

  expect(widened).toEqual({ ...box, west: expect.closeTo(4.52), east: expect.closeTo(7.88) });
});
