import { createTestStore } from '../../test/createTestStore';
import {
  COMPLETE_PACK,
  createFakeDownloadServices,
  createRouteDownload,
} from '../../test/downloadBuilders';
import { createFakeServer } from '../../test/fakeServer';
import { REGION } from '../../test/routeBuilders';
import { api } from '../api/generated';
import { deleteDownload, loadDownloads, saveRoute } from './downloadActions';
import { selectMapTask, updateMapTask } from './downloadsSlice';
import { STALL_TIMEOUT_MS } from './loadPacks';
import { removeOfflineMap, saveOfflineMap } from './offlineMapActions';

const HALF_LOADED_PACK = { ...COMPLETE_PACK, completedResourceCount: 5 };

let download;
let server;
let services;
let store;

beforeEach(async () => {
  server = createFakeServer({ 'GET /region': () => ({ data: REGION }) });
  services = createFakeDownloadServices();
  store = await createTestStore(server);
  await store.dispatch(loadDownloads(services));
  download = await store.dispatch(saveRoute(services, createRouteDownload()));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Resolves to the result or to the error. `interrupt` runs after the first second. */
async function saveMap(interrupt = () => {}) {
  const outcome = store.dispatch(saveOfflineMap(services, download)).catch(error => error);
  await jest.advanceTimersByTimeAsync(1000);
  await interrupt();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  return outcome;
}

const readStoredMap = async () => (await services.library.listDownloads())[0].offlineMap;

test('a saved map records the size of all packs', async () => {
  await saveMap();

  expect(await readStoredMap()).toEqual({ sizeBytes: 1_200_000 });
});

test('progress counts the share of the current pack', async () => {
  services.packs.status = HALF_LOADED_PACK;
  let task;

  await saveMap(() => void (task = selectMapTask(store.getState(), download.id)));

  expect(task.fraction).toBe(0.25);
});

test.each([
  ['zero tiles', { ...COMPLETE_PACK, completedTileSize: 0 }],
  ['no progress', HALF_LOADED_PACK],
])('a pack with %s is a failure that leaves no pack', async (_, status) => {
  services.packs.status = status;

  expect(await saveMap()).toMatchObject({ code: 'map_failed' });
  expect(services.packs.names.size).toBe(0);
  expect(await readStoredMap()).toBeNull();
});

test('a stall on a full disk names that cause', async () => {
  services.packs.status = HALF_LOADED_PACK;
  services.files.capacityBytes = 0;

  expect(await saveMap()).toMatchObject({ code: 'storage_full' });
});

test.each([
  ['cancelling', () => updateMapTask({ id: download.id, isCancelled: true })],
  ['deleting the download', () => deleteDownload(services, download)],
])('%s stops a loading map and leaves no pack', async (_, createAction) => {
  services.packs.status = HALF_LOADED_PACK;

  expect(await saveMap(() => store.dispatch(createAction()))).toBe(false);
  expect(services.packs.names.size).toBe(0);
});

test('saving a map offline fails without waiting for a stall', async () => {
  store.dispatch(api.internalActions.onOffline());

  await expect(store.dispatch(saveOfflineMap(services, download))).rejects.toMatchObject({
    code: 'map_failed',
  });
});

test('a cached region is not requested again', async () => {
  await store.dispatch(api.endpoints.getRegion.initiate());
  delete server.handlers['GET /region'];

  expect(await saveMap()).toBe(true);
});

test('saving a map while the server is unreachable names that cause', async () => {
  delete server.handlers['GET /region'];

  expect(await saveMap()).toMatchObject({ code: 'network_error' });
});

test.each([
  ['removing the map', () => removeOfflineMap(services, download.id)],
  ['deleting the download', () => deleteDownload(services, download)],
])('%s deletes the saved packs', async (_, createAction) => {
  await saveMap();

  await store.dispatch(createAction());

  expect(services.packs.names.size).toBe(0);
});

test('loading the list deletes only the packs of an interrupted map', async () => {
  await saveMap();
  services.packs.names.add('1-interrupted/0');

  await store.dispatch(loadDownloads(services));

  expect([...services.packs.names]).toEqual([`${download.id}/0`, `${download.id}/1`]);
});
