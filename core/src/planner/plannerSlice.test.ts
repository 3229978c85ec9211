import { createMemoryStorage } from '../../test/createTestStore';
import {
  addPoints,
  createPlannerStore,
  getLabels,
  waitForRecompute,
} from '../../test/plannerStore';
import { createPosition, createRoute } from '../../test/routeBuilders';
import { clearUserData } from '../account/accountSlice';
import type { AppStore } from '../store/createStore';
import { getMissingPointCount } from './plan';
import { type EditableTour, loadTour } from './planEdits';
import { selectCurrentRoute, selectPlan } from './plannerSelectors';
import {
  clearPlan,
  removeWaypoint,
  reorderWaypoint,
  reversePlan,
  setRoundTrip,
  setRoutingMode,
  undoEdit,
} from './plannerSlice';

const [A, B, C] = [createPosition(0), createPosition(2000), createPosition(2000, 2000)];

let store: AppStore;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createPlannerStore());
});

describe.each([
  ['reorder', reorderWaypoint({ from: 2, to: 1 }), ['A', 'C', 'B']],
  ['remove', removeWaypoint(1), ['A', 'C']],
  ['reverse', reversePlan(), ['C', 'B', 'A']],
  ['clear', clearPlan(), []],
])('%s', (_, action, expectedLabels) => {
  beforeEach(() => {
    addPoints(store, { A, B, C });
    store.dispatch(action);
  });

  test('changes the waypoints', () => {
    expect(getLabels(store)).toEqual(expectedLabels);
  });

  test('can be undone', () => {
    store.dispatch(undoEdit());

    expect(getLabels(store)).toEqual(['A', 'B', 'C']);
  });
});

test('reversing a round trip keeps its start', () => {
  addPoints(store, { A, B, C });
  store.dispatch(setRoundTrip(true));

  store.dispatch(reversePlan());

  expect(getLabels(store)).toEqual(['A', 'C', 'B']);
});

test('the point after removing the start of two waypoints is the new start', () => {
  addPoints(store, { A, B });
  store.dispatch(removeWaypoint(0));

  addPoints(store, { C });

  expect(getLabels(store)).toEqual(['C', 'B']);
});

test.each([
  [{ A }, false, 1],
  [{ A, B }, false, 0],
  [{ A }, true, 2],
  [{ A, B, again: A }, true, 1],
  [{ A, B, C }, true, 0],
])('counts the missing distinct points, case %#', (positions, roundTrip, expectedCount) => {
  addPoints(store, positions);
  store.dispatch(setRoundTrip(roundTrip));

  expect(getMissingPointCount(selectPlan(store.getState()))).toBe(expectedCount);
});

test('the plan and its route survive a restart', async () => {
  const storage = createMemoryStorage();
  const first = await createPlannerStore(storage);
  addPoints(first.store, { A, B });
  await waitForRecompute();

  const second = await createPlannerStore(storage);

  expect(selectCurrentRoute(second.store.getState())?.distanceM).toBe(2000);
});

test('an unsaved plan outlives a change of user', () => {
  addPoints(store, { A, B });

  store.dispatch(clearUserData());

  expect(getLabels(store)).toEqual(['A', 'B']);
});

describe('a loaded tour', () => {
  const tour: EditableTour = {
    ...createRoute({ waypoints: [A, B] }, { distanceM: 7777 }),
    id: 'tour-1',
    version: 3,
    isOwn: true,
    planMode: 'door',
    routingMode: 'beautiful',
    isRoundTrip: false,
  };
  const getDistanceM = () => selectCurrentRoute(store.getState())?.distanceM;

  beforeEach(async () => {
    store.dispatch(loadTour(tour));
    await waitForRecompute();
  });

  test('keeps its stored route', () => {
    expect(getDistanceM()).toBe(7777);
  });

  test('is recomputed when a mode changes', async () => {
    store.dispatch(setRoutingMode('shortest'));
    await waitForRecompute();

    expect(getDistanceM()).toBe(2000);
  });

  test('gets its stored route back when the change is undone', async () => {
    addPoints(store, { C });
    await waitForRecompute();

    store.dispatch(undoEdit());

    expect(getDistanceM()).toBe(7777);
  });

  test('stays the source of an edited plan', () => {
    addPoints(store, { C });

    expect(store.getState().planner.sourceTour).toMatchObject({ id: 'tour-1', version: 3 });
  });

  test('disappears when its owner signs out', () => {
    store.dispatch(clearUserData());

    expect(getLabels(store)).toEqual([]);
  });

  test('is no longer the source of a cleared plan', () => {
    store.dispatch(clearPlan());

    expect(store.getState().planner.sourceTour).toBeNull();
  });
});
