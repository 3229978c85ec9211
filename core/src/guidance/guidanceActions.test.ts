import { createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { createFix, createLineRoute, type Point, simulatePath } from '../../test/rideSimulation';
import { createPosition, createRoute } from '../../test/routeBuilders';
import {
  createRoutingServer,
  ridePath,
  ROUTE,
  sendFixes,
  startTestRide,
} from '../../test/testRide';
import type { AppStore } from '../store/createStore';
import {
  guideToStart,
  joinRouteAt,
  retryReroute,
  skipNextStopover,
  startRoundTripAt,
} from './guidanceActions';
import { selectActiveTrack, selectRide, selectRideOverview } from './guidanceSelectors';
import { reportSignalLoss } from './guidanceSlice';
import { startRide } from './ridePlanSlice';
import { createManeuver } from './track';

jest.useFakeTimers({ advanceTimers: true });

function listWaypointsAhead(store: AppStore): string[] {
  const { progressM } = selectRide(store.getState());
  const { waypoints } = selectActiveTrack(store.getState());
  return waypoints.filter(({ distM }) => distM > progressM).map(waypoint => waypoint.label);
}

test('a reroute rejoins the planned line ahead, in the routing mode of the ride', async () => {
  const { store, server } = await startTestRide();

  await ridePath(store, [0, 0], [500, 0], [500, 100]);

  const [{ body }] = server.getRequests('POST /route');
  expect(body).toMatchObject({
    routingMode: 'beautiful',
    waypoints: [expect.anything(), { lon: expect.closeTo(createPosition(650).lon, 5) }],
  });
});

test('riding on in parallel keeps every later waypoint', async () => {
  const { store } = await startTestRide();

  await ridePath(store, [0, 0], [1000, 0], [1000, 200], [2600, 200]);

  expect(listWaypointsAhead(store)).toEqual(['B', 'C', 'D']);
});

test('skipping the next stopover rejoins beyond it and keeps the others', async () => {
  const { store } = await startTestRide();
  await ridePath(store, [0, 0], [1000, 0], [1000, 200], [2600, 200]);

  await store.dispatch(skipNextStopover());

  expect(listWaypointsAhead(store)).toEqual(['C', 'D']);
  expect(selectRide(store.getState()).detour.rejoinM).toBeCloseTo(2750, -1);
});

test.each([
  { thenType: null, expected: { type: 'stopover', distM: 4000 } },
  { thenType: 'left', expected: { type: 'left', distM: 2000 } },
])(
  'offline, a skipped stopover with thenType=$thenType is not the next maneuver',
  async ({ thenType, expected }) => {
    const store = await createTestStore(createFakeServer());
    const maneuvers = [
      { ...createManeuver('stopover', ROUTE.waypoints[1].distM), thenType },
      createManeuver('stopover', ROUTE.waypoints[2].distM),
    ];
    store.dispatch(startRide({ title: 'Tour', route: { ...ROUTE, maneuvers } }));
    await ridePath(store, [0, 0], [100, 0]);

    await store.dispatch(skipNextStopover());

    expect(selectRideOverview(store.getState()).instruction.maneuver).toMatchObject({
      type: expected.type,
      distM: expect.closeTo(expected.distM, -1),
    });
  },
);

test.each([
  { speedMps: 5, expectedCount: 1 },
  { speedMps: 0, expectedCount: 0 },
])(
  'a signal loss at $speedMps m/s gives $expectedCount prompts',
  async ({ speedMps, expectedCount }) => {
    const { store } = await startTestRide();
    await sendFixes(store, [createFix([0, 0], 0), createFix([5, 0], 1000, { speedMps })]);

    store.dispatch(reportSignalLoss());

    expect(selectRide(store.getState()).prompts).toHaveLength(expectedCount);
  },
);

test('the turn from a reroute onto the planned line is a maneuver', async () => {
  const server = createFakeServer({
    'POST /route': () => ({
      data: createLineRoute([
        [500, 95],
        [650, 95],
        [650, 0],
      ]),
    }),
  });
  const { store } = await startTestRide(server);

  await ridePath(store, [0, 0], [500, 0], [500, 100]);

  const { maneuvers } = selectActiveTrack(store.getState());
  expect(maneuvers.map(maneuver => maneuver.type)).toEqual(['left', 'arrive']);
});

test('a reroute that would ride back along the planned line ends where it meets it', async () => {
  const server = createFakeServer({
    'POST /route': () => ({
      data: createLineRoute([
        [500, 95],
        [900, 95],
        [900, 0],
        [650, 0],
      ]),
    }),
  });
  const { store } = await startTestRide(server);

  await ridePath(store, [0, 0], [500, 0], [500, 100]);

  expect(selectRide(store.getState()).detour.rejoinM).toBeCloseTo(900, 0);
});

test.each([
  [
    'a reroute that starts on the planned line',
    () => ({
      data: createLineRoute([
        [0, 0],
        [150, 0],
      ]),
    }),
  ],
  ['a reroute that starts at the rider', ({ body }) => ({ data: createRoute(body) })],
  ['a failed reroute', () => ({ status: 500 })],
])(
  'standing 60 m off the route for 5 minutes makes one request, with %s',
  async (_name, handler) => {
    const { store, server } = await startTestRide(createFakeServer({ 'POST /route': handler }));

    await sendFixes(
      store,
      Array.from({ length: 300 }, (_, index) => createFix([0, 60], index * 1000)),
    );

    expect(server.getRequests('POST /route')).toHaveLength(1);
  },
);

test('offline, the voice gives the bearing to the route', async () => {
  const { store } = await startTestRide(createFakeServer());

  await sendFixes(store, [createFix([0, 100], 0), createFix([0, 200], 10_000)]);

  expect(selectRide(store.getState()).prompts).toEqual([
    { kind: 'bearing', bearingDeg: expect.closeTo(180, 0), distanceM: expect.closeTo(200, 0) },
  ]);
});

test('a failed reroute is repeated when the connection returns', async () => {
  const { store, server } = await startTestRide(createFakeServer());
  await ridePath(store, [0, 0], [0, 100]);
  Object.assign(server.handlers, createRoutingServer().handlers);

  store.dispatch(retryReroute());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectRideOverview(store.getState()).isRejoining).toBe(true);
});

test('a reply that arrives after the rider is back on the route is ignored', async () => {
  let sendReply;
  const server = createFakeServer({
    'POST /route': ({ body }) =>
      new Promise(resolve => (sendReply = () => resolve({ data: createRoute(body) }))),
  });
  const { store } = await startTestRide(server);
  await ridePath(store, [0, 0], [500, 0], [500, 100], [500, 0]);

  sendReply();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectRide(store.getState()).detour).toBeNull();
});

test('the way to the start is added before the whole tour', async () => {
  const { store } = await startTestRide();
  await sendFixes(store, [createFix([0, 3000], 0)]);

  store.dispatch(guideToStart());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectRideOverview(store.getState()).remainingM).toBeCloseTo(9000, -1);
});

test('joining in the middle leaves the rest of the tour', async () => {
  const { store } = await startTestRide();
  await sendFixes(store, [createFix([2500, 20], 0)]);

  store.dispatch(joinRouteAt({ distM: 2500, offsetM: 20 }));

  expect(selectRideOverview(store.getState()).remainingM).toBeCloseTo(3500, -1);
});

describe('starting a round trip in its middle', () => {
  const corners = [createPosition(0), createPosition(4000), createPosition(4000, 3000)];
  const route = createRoute({ waypoints: corners, roundTrip: true });

  async function startBeside(offsetM: number) {
    const store = await createTestStore(createRoutingServer());
    store.dispatch(startRide({ title: 'Loop', route }));
    await sendFixes(store, [createFix([2000, -offsetM], 0)]);
    store.dispatch(startRoundTripAt({ distM: 2000, offsetM }));
    await jest.advanceTimersByTimeAsync(10);
    return store;
  }

  test('leaves its whole length to ride', async () => {
    const store = await startBeside(20);

    expect(selectRideOverview(store.getState()).remainingM).toBeCloseTo(12_000, -2);
  });

  test.each([100, 600])('from %d m away adds the way there', async offsetM => {
    const store = await startBeside(offsetM);

    expect(selectRideOverview(store.getState()).remainingM).toBeCloseTo(12_000 + offsetM, -2);
  });

  test('greets the rider on the way there, and announces no reroute', async () => {
    const store = await startBeside(600);

    await sendFixes(store, [createFix([2000, -598], 1000)]);

    expect(selectRide(store.getState()).prompts).toMatchObject([{ kind: 'start' }]);
  });

  test('passes the former start and ends at the new one', async () => {
    const store = await startBeside(0);
    const points: Point[] = [
      [2000, 0],
      [4000, 0],
      [4000, 3000],
      [0, 0],
      [2000, 0],
    ];

    await sendFixes(store, simulatePath(points, { speedMps: 12, startMs: 1000 }));

    expect(selectRide(store.getState())).toMatchObject({
      hasArrived: true,
      record: { traveledM: expect.closeTo(12_000, -2) },
    });
  });
});
