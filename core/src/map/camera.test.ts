import { getDistanceM, toPosition } from '../geometry/position';
import { getFitCorners, getFitPadding } from './camera';

const SIZE = { width: 390, height: 800 };

test('the padding is the insets plus a margin', () => {
  const padding = getFitPadding({ top: 100, right: 0, bottom: 300, left: 0 }, SIZE);

  expect(padding).toEqual({ top: 132, right: 32, bottom: 332, left: 32 });
});

test('a narrow strip of map loses its margin, and stays uncovered', () => {
  const padding = getFitPadding({ top: 20, right: 0, bottom: 696, left: 0 }, SIZE);

  expect(padding).toMatchObject({ top: 30, bottom: 706 });
});

test('the padding leaves room when the insets cover the whole map', () => {
  const { top, bottom } = getFitPadding({ top: 200, right: 0, bottom: 700, left: 0 }, SIZE);

  expect(SIZE.height - top - bottom).toBeCloseTo(64);
});

test('a single point is widened to its surroundings', () => {
  const { sw, ne } = getFitCorners({ west: 7, south: 51, east: 7, north: 51 });

  expect(getDistanceM(toPosition(sw), toPosition(ne))).toBeGreaterThan(400);
});

test('a large box is fitted as it is', () => {
  const corners = getFitCorners({ west: 7, south: 51, east: 8, north: 52 });

  expect(corners).toEqual({ sw: [7, 51], ne: [8, 52] });
});
