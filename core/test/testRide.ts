/** A ride along a straight route with the waypoints A to D. Requires Jest's fake timers. */
import { processFix } from '../src/guidance/guidanceActions';
import type { LocationFix } from '../src/guidance/locationFix';
import { startRide } from '../src/guidance/ridePlanSlice';
import type { AppStore } from '../src/store/createStore';
import { createMemoryStorage, createTestStore } from './createTestStore';
import { createFakeServer } from './fakeServer';
import { type Point, simulatePath } from './rideSimulation';
import { createPosition, createRoute } from './routeBuilders';

export const ROUTE = createRoute({
  waypoints: [0, 2000, 4000, 6000].map(eastM => createPosition(eastM)),
});
ROUTE.waypoints.forEach((waypoint, index) => (waypoint.label = 'ABCD'[index]));

export const createRoutingServer = () =>
  createFakeServer({ 'POST /route': ({ body }) => ({ data: createRoute(body) }) });

export async function startTestRide(
  server = createRoutingServer(),
  storage = createMemoryStorage(),
) {
  const store = await createTestStore(server, storage);
  store.dispatch(startRide({ title: 'Tour', route: ROUTE, routingMode: 'beautiful' }));
  return { store, server };
}

export async function sendFixes(store: AppStore, fixes: LocationFix[]) {
  for (const fix of fixes) {
    store.dispatch(processFix(fix));
    await jest.advanceTimersByTimeAsync(0);
  }
}

export const ridePath = (store: AppStore, ...points: Point[]) =>
  sendFixes(store, simulatePath(points));
