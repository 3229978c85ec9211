import { getSheetHeights } from './sheetHeights';

const LAYOUT = {
  topBarHeight: 100,
  requiredHeight: 160,
  optionalHeights: [50, 40],
  fullHeight: 900,
};

test.each([
  ['every block on a tall screen', 700, 250],
  ['the blocks that leave room for the map on a short screen', 480, 210],
  ['no block that follows one without room', 455, 160],
])('the collapsed sheet shows %s', (_, availableHeight, expectedHeight) => {
  expect(getSheetHeights({ ...LAYOUT, availableHeight }).collapsed).toBe(expectedHeight);
});

test('a tall screen keeps 30 % of its height for the map', () => {
  const layout = { ...LAYOUT, availableHeight: 700, requiredHeight: 340 };

  expect(getSheetHeights(layout).collapsed).toBe(390);
});
