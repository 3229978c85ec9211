import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { createLineRoute } from '../../test/rideSimulation';
import { ridePath, startTestRide } from '../../test/testRide';
import { MAX_LINE_POINT_COUNT } from '../gpx/trackLine';
import { selectCanResumeRide, selectRide } from './guidanceSelectors';
import { endRide, resumeRide } from './guidanceSlice';
import { startRide } from './ridePlanSlice';
import { createManeuver } from './track';

jest.useFakeTimers({ advanceTimers: true });

test('a ride resumes with its progress after a restart', async () => {
  const storage = createMemoryStorage();
  await ridePath((await startTestRide(undefined, storage)).store, [0, 0], [1020, 0]);
  await jest.advanceTimersByTimeAsync(10);
  const store = await createTestStore(createFakeServer(), storage);

  store.dispatch(resumeRide());

  expect(selectRide(store.getState()).progressM).toBeCloseTo(1000, -2);
  expect(selectRide(store.getState()).record.traveledM).toBeCloseTo(1000, -2);
});

test('an ended ride is not offered after a restart', async () => {
  const storage = createMemoryStorage();
  (await startTestRide(undefined, storage)).store.dispatch(endRide());
  await jest.advanceTimersByTimeAsync(10);

  const store = await createTestStore(createFakeServer(), storage);

  expect(selectCanResumeRide(store.getState())).toBe(false);
});

test("the largest imported line fits into Android's limit of 2 MB per value", async () => {
  const storage = createMemoryStorage();
  const store = await createTestStore(createFakeServer(), storage);
  // 500 km, the limit of `POST /route/match`, with a maneuver and a section every 200 m.
  const points = Array.from({ length: MAX_LINE_POINT_COUNT }, (_, index) => [index * 25, index]);
  const distancesM = Array.from({ length: 2500 }, (_, index) => index * 200);
  const section = { wayType: 'quietRoad', surface: 'unpaved', network: 'signposted' };
  const route = createLineRoute(points, {
    maneuvers: distancesM.map(distM => ({
      ...createManeuver('slightRight', distM),
      streetName: 'Friedrich-Ebert-Straße',
    })),
    sections: distancesM.map(startM => ({ ...section, startM, endM: startM + 200 })),
  });

  store.dispatch(startRide({ title: 'Track', route }));
  await jest.advanceTimersByTimeAsync(10);

  expect((await storage.getItem('persist:ridePlan')).length).toBeLessThan(2_000_000);
});

test('fixes do not rewrite the route', async () => {
  const storage = createMemoryStorage();
  const { store } = await startTestRide(undefined, storage);
  await jest.advanceTimersByTimeAsync(10);
  const setItem = jest.spyOn(storage, 'setItem');

  await ridePath(store, [0, 0], [500, 0]);
  await jest.advanceTimersByTimeAsync(10);

  expect(new Set(setItem.mock.calls.map(([key]) => key))).toEqual(new Set(['persist:guidance']));
});
