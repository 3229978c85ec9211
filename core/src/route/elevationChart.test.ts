import { findChartPoint, getChartGeometry } from './elevationChart';

const SIZE = { width: 300, height: 50 };

function createProfile(lengthM: number, getElevationM: (distM: number) => number) {
  return Array.from({ length: lengthM / 50 + 1 }, (_, index) => ({
    distM: index * 50,
    eleM: getElevationM(index * 50),
  }));
}

test.each([
  ['a flat route spans 50 m', () => 3, [0, 50]],
  ['a route below sea level starts below zero', () => -4, [-10, 40]],
  ['a climb is enclosed in steps of 10 m', (distM: number) => 112 + distM / 10, [110, 220]],
])('the axis of %s', (_, getElevationM, expectedRange) => {
  const chart = getChartGeometry(createProfile(1000, getElevationM), SIZE);

  expect([chart.minElevationM, chart.maxElevationM]).toEqual(expectedRange);
});

test.each([
  [14_900, [0, 5000, 10_000]],
  [800, [0, 200, 400, 600]],
])('a route of %d m has round ticks with room for their labels', (lengthM, expectedTicksM) => {
  const { ticks } = getChartGeometry(
    createProfile(lengthM, () => 0),
    SIZE,
  );

  expect(ticks.map(tick => tick.distM)).toEqual(expectedTicksM);
});

test('a long profile is reduced to the pixel width', () => {
  const { linePath } = getChartGeometry(
    createProfile(150_000, () => 0),
    SIZE,
  );

  expect(linePath.split('L').length).toBeLessThanOrEqual(SIZE.width + 1);
});

test('a route without length has a finite path', () => {
  expect(getChartGeometry([{ distM: 0, eleM: 5 }], SIZE).areaPath).not.toMatch(/NaN|Infinity/);
});

test.each([
  [150, 500],
  [-20, 0],
  [900, 1000],
])('x=%d selects the sample at %d m', (x, expectedDistM) => {
  const profile = createProfile(1000, () => 0);

  expect(findChartPoint(profile, getChartGeometry(profile, SIZE), x).distM).toBe(expectedDistM);
});
