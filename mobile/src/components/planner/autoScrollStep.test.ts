import { EDGE_DISTANCE_PX, getAutoScrollStep, MAX_STEP_PX } from './autoScrollStep';

test.each([
  ['in the middle', 200, 30, 0],
  ['halfway into the top edge', EDGE_DISTANCE_PX / 2, -30, -MAX_STEP_PX / 2],
  ['beyond the bottom edge', 600, 30, MAX_STEP_PX],
  ['picked up at the bottom edge', 450, 0, 0],
  ['leaving the bottom edge', 440, -10, 0],
])('the step of a row %s', (_, top, translation, expectedPx) => {
  expect(getAutoScrollStep({ top, height: 50, translation }, 500)).toBe(expectedPx);
});
