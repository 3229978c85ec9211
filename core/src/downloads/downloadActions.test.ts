import { createTestStore } from '../../test/createTestStore';
import {
  createFakeDownloadServices,
  createGpxText,
  createPickedFile,
  createRouteDownload,
} from '../../test/downloadBuilders';
import { createFakeServer } from '../../test/fakeServer';
import { createPosition, REGION } from '../../test/routeBuilders';
import { MAX_GPX_BYTES } from '../gpx/parseGpx';
import { importGpxFile, loadDownloads, matchPendingDownloads, saveRoute } from './downloadActions';
import { selectDownloads, selectRunningImport } from './downloadsSlice';

const { route: ROUTE } = createRouteDownload();
const TRACK = createGpxText([createPosition(0), createPosition(2000)]);
const TRACK_WITH_GAP = createGpxText(
  [createPosition(0), createPosition(500)],
  [createPosition(1500), createPosition(2000)],
);

const createMatchHandler =
  (unmatchedStretches = []) =>
  () => ({
    data: { route: ROUTE, unmatchedStretches, routingMode: 'beautiful', roundTrip: false },
  });

// The API cache's timers would keep the process alive.
jest.useFakeTimers();

let server;
let services;
let store;

beforeEach(async () => {
  server = createFakeServer({
    'GET /region': () => ({ data: REGION }),
    'POST /route/match': createMatchHandler(),
  });
  services = createFakeDownloadServices();
  store = await createTestStore(server);
  await store.dispatch(loadDownloads(services));
});

const importFile = file => store.dispatch(importGpxFile(services, file));
const importText = async text =>
  services.library.readContent(await importFile(createPickedFile(text)));

test('a saved route keeps its nodes beside the GPX file', async () => {
  const download = await store.dispatch(saveRoute(services, createRouteDownload()));

  expect((await services.library.readContent(download)).ride.route.nodes).toEqual(ROUTE.nodes);
});

test('an imported file is stored unchanged under its own name', async () => {
  const { fileName, fileUri } = await importFile(createPickedFile(TRACK, 'Sunday.GPX'));

  expect(fileName).toBe('Sunday.gpx');
  expect(Buffer.from(await services.files.readFile(fileUri)).toString()).toBe(TRACK);
});

test('a track inside the region gains nodes', async () => {
  const { ride, summary } = await importText(TRACK);

  expect(summary.matchStatus).toBe('full');
  expect(ride.route.nodes).toEqual(ROUTE.nodes);
});

test('a gap adds no distance and no node', async () => {
  const { ride, summary } = await importText(TRACK_WITH_GAP);

  expect(summary.distanceM).toBe(1000);
  expect(ride.route.nodes).toEqual([]);
});

test.each([
  ['199 m', TRACK, { startM: 0, endM: 199 }, 'full'],
  ['200 m', TRACK, { startM: 0, endM: 200 }, 'partial'],
  ['a gap', TRACK_WITH_GAP, { startM: 500, endM: 1500 }, 'full'],
])('an unmatched stretch of %s', async (_, text, stretch, matchStatus) => {
  server.handlers['POST /route/match'] = createMatchHandler([stretch]);

  expect((await importText(text)).summary.matchStatus).toBe(matchStatus);
});

test('a track outside the region is not sent to the server', async () => {
  const { summary } = await importText(
    createGpxText([createPosition(90_000), createPosition(91_000)]),
  );

  expect(summary.matchStatus).toBe('outsideRegion');
  expect(server.getRequests('POST /route/match')).toEqual([]);
});

test.each([
  [422, 'unmatched'],
  [503, 'pending'],
])('status %d leaves a bare line that is %s', async (status, matchStatus) => {
  server.handlers['POST /route/match'] = () => ({ status });

  expect((await importText(TRACK)).summary.matchStatus).toBe(matchStatus);
});

test('a track that was imported offline is matched later', async () => {
  delete server.handlers['POST /route/match'];
  await importText(TRACK);
  server.handlers['POST /route/match'] = createMatchHandler();

  await store.dispatch(matchPendingDownloads(services));

  expect(await services.library.listDownloads()).toMatchObject([
    { summary: { matchStatus: 'full' } },
  ]);
});

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'large.gpx', sizeBytes: MAX_GPX_BYTES + 1, readBytes: jest.fn() };

  await expect(importFile(file)).rejects.toMatchObject({ code: 'too_large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a failed import stores nothing and ends its busy state', async () => {
  await expect(importText(TRACK.slice(0, -5))).rejects.toMatchObject({ code: 'malformed' });

  expect(await services.library.listDownloads()).toEqual([]);
  expect(selectDownloads(store.getState())).toEqual([]);
  expect(selectRunningImport(store.getState())).toBeNull();
});
