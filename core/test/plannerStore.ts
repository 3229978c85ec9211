import { api } from '../src/api/generated';
import type { Position } from '../src/geometry/position';
import { addWaypoint } from '../src/planner/planEdits';
import { RECOMPUTE_DEBOUNCE_MS } from '../src/planner/plannerListeners';
import { selectPlan } from '../src/planner/plannerSelectors';
import { createMapPoint } from '../src/planner/planPoints';
import type { AppStore } from '../src/store/createStore';
import { createMemoryStorage, createTestStore } from './createTestStore';
import { createFakeServer } from './fakeServer';
import { createNode, createPosition, createRoute, REGION } from './routeBuilders';

export const NODES = [
  createNode(41, createPosition(0)),
  createNode(42, createPosition(2000)),
  createNode(43, createPosition(2000, 2000)),
];

export function createPlannerServer() {
  return createFakeServer({
    'GET /region': () => ({ data: REGION }),
    'GET /nodes': () => ({ data: { items: NODES, nextCursor: null } }),
    'GET /geocode/reverse': () => ({ data: { label: 'Mill Lane 4', city: 'Testville' } }),
    'POST /route': ({ body }) => ({ data: createRoute(body) }),
  });
}

/** A store with the region and its nodes loaded. */
export async function createPlannerStore(storage = createMemoryStorage()) {
  const server = createPlannerServer();
  const store = await createTestStore(server, storage);
  await store.dispatch(api.endpoints.getRegion.initiate());
  await store.dispatch(api.endpoints.listNodes.initiate());
  return { store, server };
}

/** Appends one waypoint per entry, labelled with its key. */
export function addPoints(store: AppStore, positions: Record<string, Position>) {
  for (const [label, position] of Object.entries(positions)) {
    store.dispatch(addWaypoint(createMapPoint(position, label)));
  }
}

export function getLabels(store: AppStore) {
  return selectPlan(store.getState()).waypoints.map(waypoint => waypoint.label);
}

/** Needs Jest's fake timers. */
export function waitForRecompute() {
  return jest.advanceTimersByTimeAsync(RECOMPUTE_DEBOUNCE_MS + 50);
}
