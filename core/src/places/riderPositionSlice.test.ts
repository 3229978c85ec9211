import { createPosition } from '../../test/routeBuilders';
import { finishLocating, type FixResult, riderPositionSlice } from './riderPositionSlice';

function applyResults(results: FixResult[]) {
  const { reducer, getInitialState } = riderPositionSlice;
  return results.map(result => finishLocating(result)).reduce(reducer, getInitialState());
}

test.each([
  [24, 0],
  [26, 26],
])('a move of %d m leaves the position at %d m', (moveM, expectedM) => {
  const state = applyResults([{ fix: createPosition(0) }, { fix: createPosition(moveM) }]);

  expect(state.position).toEqual(createPosition(expectedM));
});

test('a withdrawn permission discards the position', () => {
  const state = applyResults([{ fix: createPosition(0) }, { failure: 'denied' }]);

  expect(state).toMatchObject({ position: null, hasPermission: false });
});
