import type { FakeServer } from '../../test/fakeServer';
import {
  addPoints,
  createPlannerStore,
  getLabels,
  waitForRecompute,
} from '../../test/plannerStore';
import { createPosition, createRoute } from '../../test/routeBuilders';
import { api } from '../api/generated';
import { createI18n } from '../i18n/createI18n';
import type { AppStore } from '../store/createStore';
import { addWaypoint } from './planEdits';
import {
  selectDisplayedRoute,
  selectPlan,
  selectRouteFailure,
  selectRouteStatus,
} from './plannerSelectors';
import { removeWaypoint, retryRoute, setRoundTrip } from './plannerSlice';
import { getFailureText } from './plannerTexts';
import { createMapPoint } from './planPoints';

const [A, B, C] = [createPosition(0), createPosition(2000), createPosition(3000)];

let store: AppStore;
let server: FakeServer;
const getRequestCount = () => server.getRequests('POST /route').length;
const getDistanceM = () => selectDisplayedRoute(store.getState())?.distanceM;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, server } = await createPlannerStore());
});

test.each([
  [499, 0],
  [500, 1],
])('%d ms after the last change, %d requests were sent', async (elapsedMs, expectedCount) => {
  addPoints(store, { A, B });
  await jest.advanceTimersByTimeAsync(400);
  addPoints(store, { C });

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getRequestCount()).toBe(expectedCount);
});

test('a round trip of two points sends no request', async () => {
  addPoints(store, { A, B });
  store.dispatch(setRoundTrip(true));

  await waitForRecompute();

  expect(getRequestCount()).toBe(0);
});

test('a slow reply to an earlier plan is discarded', async () => {
  server.handlers['POST /route'] = async ({ body }) => {
    await new Promise(resolve => setTimeout(resolve, body.waypoints.length === 2 ? 5000 : 0));
    return { data: createRoute(body) };
  };
  addPoints(store, { A, B });
  await waitForRecompute();
  addPoints(store, { C });

  await jest.advanceTimersByTimeAsync(4600);

  expect(getDistanceM()).toBe(3000);
});

test('the route disappears when too few waypoints remain', async () => {
  addPoints(store, { A, B });
  await waitForRecompute();

  store.dispatch(removeWaypoint(1));

  expect(getDistanceM()).toBeUndefined();
});

test('a pressed point gets its address as its label', async () => {
  store.dispatch(addWaypoint(createMapPoint(A)));

  await jest.advanceTimersByTimeAsync(50);

  expect(getLabels(store)).toEqual(['Mill Lane 4']);
});

describe('after a first route', () => {
  const { t } = createI18n('en');
  const getText = () =>
    getFailureText(t, selectPlan(store.getState()), selectRouteFailure(store.getState())!);

  async function updateWithReply(reply: { status?: number; data?: unknown } | undefined) {
    addPoints(store, { A, B });
    await waitForRecompute();
    const workingHandler = server.handlers['POST /route'];
    server.handlers['POST /route'] = reply && (() => reply);
    addPoints(store, { C });
    await waitForRecompute();
    server.handlers['POST /route'] = workingHandler;
  }

  test('a server failure keeps the last route', async () => {
    await updateWithReply({ status: 500 });

    expect([getText().message, getDistanceM()]).toEqual(['Route could not be updated', 2000]);
  });

  test.each([
    ['a 404', { status: 404, data: { code: 'no_route' } }],
    ['an empty result', { data: createRoute({ waypoints: [] }) }],
  ])('%s means that no route exists', async (_, reply) => {
    await updateWithReply(reply);

    expect(getText().message).toBe('No route between these points');
  });

  test('a refused waypoint is named', async () => {
    await updateWithReply({ status: 422, data: { code: 'no_way_nearby', waypointIndex: 2 } });

    expect(getText().detail).toMatch(/^C: There is no way/);
  });

  test.each([
    ['a retry', retryRoute()],
    ['a reconnect', api.internalActions.onOnline()],
  ])('%s repeats a request that got no reply', async (_, action) => {
    await updateWithReply(undefined);

    store.dispatch(action);
    await waitForRecompute();

    expect(selectRouteStatus(store.getState())).toBe('ready');
  });
});
