import {
  addPoints,
  createPlannerStore,
  getLabels,
  waitForRecompute,
} from '../../test/plannerStore';
import { createPosition, createRoute } from '../../test/routeBuilders';
import type { AppStore } from '../store/createStore';
import { findLegInsertionIndex } from './insertionIndex';
import { getWaypointRole } from './plan';
import {
  addPlaceWaypoint,
  addWaypoint,
  changeWaypointRole,
  moveWaypoint,
  switchPlanMode,
} from './planEdits';
import { selectPlan } from './plannerSelectors';
import { setRoundTrip, undoEdit } from './plannerSlice';
import { createMapPoint, createPlacePoint } from './planPoints';

const [A, B, C] = [createPosition(0), createPosition(2000), createPosition(2000, 2000)];
const OFF_NETWORK = createPosition(1000, -900);
const CASTLE = createPlacePoint({ id: 'place-1', name: 'Castle', ...OFF_NETWORK });

let store: AppStore;
const getPlan = () => selectPlan(store.getState());

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createPlannerStore());
});

describe('addWaypoint', () => {
  test.each([
    ['start', ['Castle', 'A', 'B', 'C']],
    ['stop', ['A', 'Castle', 'B', 'C']],
    ['destination', ['A', 'B', 'C', 'Castle']],
  ] as const)('places a %s and keeps the other waypoints', (role, expectedLabels) => {
    addPoints(store, { A, B, C });

    store.dispatch(addWaypoint(CASTLE, role));

    expect(getLabels(store)).toEqual(expectedLabels);
  });

  test.each([
    ['before', async () => {}],
    ['after', waitForRecompute],
  ])('inserts a stopover into the return leg %s the route has arrived', async (_, wait) => {
    addPoints(store, { A, B, C });
    store.dispatch(setRoundTrip(true));
    await wait();

    store.dispatch(addWaypoint(createMapPoint(createPosition(900, 1100), 'X'), 'stop'));

    expect(getLabels(store)).toEqual(['A', 'B', 'C', 'X']);
  });

  test('keeps a first waypoint that was chosen as the destination in that role', () => {
    store.dispatch(addWaypoint(CASTLE, 'destination'));

    expect(getWaypointRole(getPlan(), 0)).toBe('destination');
  });

  test('uses the point after a lone destination as the start', () => {
    store.dispatch(addWaypoint(CASTLE, 'destination'));

    addPoints(store, { A });

    expect(getLabels(store)).toEqual(['A', 'Castle']);
  });

  test('accepts 25 waypoints and rejects the 26th', () => {
    const rejections = Array.from({ length: 26 }, (_, index) =>
      store.dispatch(addWaypoint(createMapPoint(createPosition(index * 100), ''))),
    );

    expect(rejections).toEqual([...Array(25).fill(null), 'tooManyWaypoints']);
  });

  test.each([
    [5.5, null],
    [5.5001, 'outsideArea'],
  ])('checks lon=%d against the bounding box', (lon, expectedRejection) => {
    expect(store.dispatch(addWaypoint(createMapPoint({ lat: 52, lon })))).toBe(expectedRejection);
  });

  test('rejects the same point twice in a row', () => {
    addPoints(store, { A });

    expect(store.dispatch(addWaypoint(createMapPoint(A)))).toBe('duplicate');
  });

  test('snaps to a node 299 m away in node mode', () => {
    store.dispatch(switchPlanMode('node'));

    store.dispatch(addWaypoint(createMapPoint(createPosition(0, 299))));

    expect(getPlan().waypoints).toMatchObject([{ ...A, nodeNumber: 41 }]);
  });

  test('rejects a point 301 m from a node in node mode', () => {
    store.dispatch(switchPlanMode('node'));

    const rejection = store.dispatch(addWaypoint(createMapPoint(createPosition(0, 301))));

    expect(rejection).toBe('noNodeNearby');
  });

  test.each([
    [CASTLE, null],
    [createMapPoint(A), 'placeRequired'],
  ])('accepts only places in sight mode', (point, expectedRejection) => {
    store.dispatch(switchPlanMode('sight'));

    expect(store.dispatch(addWaypoint(point))).toBe(expectedRejection);
  });
});

test('a stopover goes into the leg whose line passes it, not the nearest straight leg', () => {
  const detour = createPosition(2500, 1500);
  const route = createRoute({ waypoints: [A, detour, B, C] });
  route.waypoints.splice(1, 1);

  expect(findLegInsertionIndex(route, detour)).toBe(1);
});

test('a place from another screen changes node mode to door mode', () => {
  store.dispatch(switchPlanMode('node'));
  addPoints(store, { A });

  store.dispatch(addPlaceWaypoint(CASTLE, 'destination'));

  expect(getPlan()).toMatchObject({
    planMode: 'door',
    waypoints: [{ nodeNumber: 41 }, { placeId: 'place-1' }],
  });
});

describe('moveWaypoint', () => {
  test('replaces the waypoint at its index', () => {
    addPoints(store, { A, B, C });

    store.dispatch(moveWaypoint(1, CASTLE));

    expect(getLabels(store)).toEqual(['A', 'Castle', 'C']);
  });

  test('keeps the waypoint when the target is rejected', () => {
    addPoints(store, { A, B });

    store.dispatch(moveWaypoint(1, createMapPoint({ lat: 0, lon: 0 })));

    expect(getLabels(store)).toEqual(['A', 'B']);
  });
});

describe('changeWaypointRole', () => {
  test.each([
    ['start', ['Castle', 'A', 'B', 'C']],
    ['stop', ['A', 'Castle', 'B', 'C']],
  ] as const)('turns the destination into a %s', (role, expectedLabels) => {
    addPoints(store, { A, B, C, Castle: CASTLE });

    store.dispatch(changeWaypointRole(3, role));

    expect(getLabels(store)).toEqual(expectedLabels);
  });

  test('turns a lone start into the destination', () => {
    addPoints(store, { A });

    store.dispatch(changeWaypointRole(0, 'destination'));

    expect(getWaypointRole(getPlan(), 0)).toBe('destination');
  });
});

describe('switchPlanMode', () => {
  test('snaps every waypoint that is near a node', () => {
    addPoints(store, { nearA: createPosition(100), nearB: createPosition(2100) });

    store.dispatch(switchPlanMode('node'));

    expect(getPlan().waypoints.map(waypoint => waypoint.nodeNumber)).toEqual([41, 42]);
  });

  test('reports a loss and changes nothing without confirmation', () => {
    addPoints(store, { A, OFF_NETWORK });
    const previousPlan = getPlan();

    const lostCount = store.dispatch(switchPlanMode('node'));

    expect([lostCount, getPlan()]).toEqual([1, previousPlan]);
  });

  test('removes the other waypoints once confirmed', () => {
    addPoints(store, { A });
    store.dispatch(addWaypoint(CASTLE));

    store.dispatch(switchPlanMode('sight', { isLossConfirmed: true }));

    expect(getLabels(store)).toEqual(['Castle']);
  });

  test('is undone in one step', () => {
    addPoints(store, { A, OFF_NETWORK });
    const previousPlan = getPlan();
    store.dispatch(switchPlanMode('node', { isLossConfirmed: true }));

    store.dispatch(undoEdit());

    expect(getPlan()).toEqual(previousPlan);
  });
});
