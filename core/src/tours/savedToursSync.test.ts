import { buildErrorReply, signInTestUser } from '../../test/accountBuilders';
import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { buildSavedTourHandlers, buildTour } from '../../test/tourBuilders';
import { expireSession } from '../account/accountSlice';
import { endSession } from '../account/session';
import { api, type Tour } from '../api/generated';
import { setPendingSave } from './savedToursSlice';
import { loadStoredTour } from './savedToursSync';
import { openTourStorage } from './tourListeners';
import { listStoredTourIds, writeTour } from './tourStorage';

const FIRST = buildTour({ id: 'first' });
const SECOND = buildTour({ id: 'second' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(100);

async function startDevice(storage = createMemoryStorage()) {
  const server = createFakeServer();
  const store = await createTestStore(server, storage);
  store.dispatch(openTourStorage());
  await waitUntilIdle();

  async function syncTours(tours: Tour[], handlers = {}) {
    Object.assign(server.handlers, buildSavedTourHandlers(tours), handlers);
    store.dispatch(api.endpoints.listSavedTourVersions.initiate(undefined, { forceRefetch: true }));
    await waitUntilIdle();
  }

  const getCardIds = () => Object.keys(store.getState().savedTours.cards);
  return { server, storage, store, syncTours, getCardIds };
}

async function startSyncedDevice(tours: Tour[]) {
  const device = await startDevice();
  await signInTestUser(device.store);
  await device.syncTours(tours);
  return device;
}

test('a saved tour is readable after a restart without a connection', async () => {
  const { storage } = await startSyncedDevice([FIRST]);

  const { store } = await startDevice(storage);

  expect(await store.dispatch(loadStoredTour('first'))).toEqual(FIRST);
});

test('one change among 500 tours writes that tour only', async () => {
  const tours = Array.from({ length: 500 }, (_, index) => buildTour({ id: `tour-${index}` }));
  const { storage, syncTours } = await startSyncedDevice(tours);
  const setItem = jest.spyOn(storage, 'setItem');

  await syncTours([{ ...tours[0], version: 2 }, ...tours.slice(1)]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'savedTours/tour-0/tour',
    'savedTours/tour-0/card',
  ]);
});

test('a change of other persisted state writes no tour', async () => {
  const { storage, store } = await startSyncedDevice([FIRST, SECOND]);
  const setItem = jest.spyOn(storage, 'setItem');

  store.dispatch(setPendingSave({ requestKey: 'request', idempotencyKey: 'key' }));
  await waitUntilIdle();

  expect(setItem.mock.calls).toEqual([
    ['persist:savedTours', expect.not.stringContaining('first')],
  ]);
});

test('a new favourite mark on a stored tour does not fetch it again', async () => {
  const { server, store, syncTours } = await startSyncedDevice([FIRST]);

  await syncTours([{ ...FIRST, isFavorite: true }]);

  expect(await store.dispatch(loadStoredTour('first'))).toMatchObject({ isFavorite: true });
  expect(server.getRequests('GET /tours/first')).toHaveLength(1);
});

test('a tour that is no longer saved leaves the storage', async () => {
  const { storage, syncTours } = await startSyncedDevice([FIRST, SECOND]);

  await syncTours([SECOND]);

  expect(await listStoredTourIds(storage)).toEqual(['second']);
});

test('a tour that fails to load keeps its previous copy and does not stop the others', async () => {
  const { getCardIds, syncTours } = await startSyncedDevice([FIRST]);

  await syncTours([{ ...FIRST, version: 2 }, SECOND], {
    'GET /tours/first': () => buildErrorReply(500, 'internal_error'),
  });

  expect(getCardIds()).toEqual(['first', 'second']);
});

test('a tour that did not fit on the disk is stored by the next sync', async () => {
  const { getCardIds, storage, syncTours } = await startSyncedDevice([]);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await syncTours([FIRST]);
  expect(getCardIds()).toEqual([]);

  await syncTours([FIRST]);

  expect(getCardIds()).toEqual(['first']);
});

test('an expired session keeps the tours', async () => {
  const { storage, store } = await startSyncedDevice([FIRST]);
  store.dispatch(expireSession());
  await waitUntilIdle();

  expect((await startDevice(storage)).getCardIds()).toEqual(['first']);
});

test('a reply that arrives after the session expired does not replace the own tour', async () => {
  const { store, syncTours } = await startSyncedDevice([FIRST]);

  await syncTours([{ ...FIRST, version: 2 }], {
    'GET /tours/first': () => {
      store.dispatch(expireSession());
      return { data: { ...FIRST, version: 2, isOwn: false, isTrimmed: true } };
    },
  });

  expect(await store.dispatch(loadStoredTour('first'))).toEqual(FIRST);
});

test('signing out during a download leaves no tour behind', async () => {
  const { getCardIds, storage, store, syncTours } = await startSyncedDevice([FIRST]);

  await syncTours([FIRST, SECOND], {
    'GET /tours/second': async () => {
      await store.dispatch(endSession());
      return { data: SECOND };
    },
  });

  expect([...getCardIds(), ...(await listStoredTourIds(storage))]).toEqual([]);
});

test('start-up removes tours that outlived their user', async () => {
  const { storage } = await startSyncedDevice([FIRST]);
  await storage.removeItem('persist:account');

  await startDevice(storage);

  expect(await listStoredTourIds(storage)).toEqual([]);
});

describe.each(['{"id":', 'null', '7', '{"id":"first","shape":{}}'])('corrupt value %s', value => {
  test('in a card hides that tour only', async () => {
    const { storage } = await startSyncedDevice([FIRST, SECOND]);
    await storage.setItem('savedTours/first/card', value);

    expect((await startDevice(storage)).getCardIds()).toEqual(['second']);
  });

  test('in a tour is replaced by the next sync', async () => {
    const { storage, store, syncTours } = await startSyncedDevice([FIRST]);
    await storage.setItem('savedTours/first/tour', value);
    expect(await store.dispatch(loadStoredTour('first'))).toBeNull();

    await syncTours([FIRST]);

    expect(await store.dispatch(loadStoredTour('first'))).toEqual(FIRST);
  });
});

test("start-up removes a previous user's tour that an interrupted removal left", async () => {
  const { storage } = await startSyncedDevice([]);
  await writeTour(storage, buildTour({ isOwn: true, ownerId: 'previous-user' }));

  await startDevice(storage);

  expect(await listStoredTourIds(storage)).toEqual([]);
});
