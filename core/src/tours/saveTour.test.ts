import { buildErrorReply, signInTestUser } from '../../test/accountBuilders';
import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer, type FakeServer } from '../../test/fakeServer';
import { buildOfficialTour, buildTour } from '../../test/tourBuilders';
import { api } from '../api/generated';
import { loadTour } from '../planner/planEdits';
import { selectPlanDraft } from './planDraft';
import { createUnchangedDraft, saveTour } from './saveTour';

const TEXTS = { title: 'Evening ride', description: '' };
const NEW_DRAFT = { ...createUnchangedDraft(buildTour()), source: null };
const OWN_DRAFT = createUnchangedDraft(buildTour({ version: 3 }));
const replyWithTour = () => ({ data: buildTour(TEXTS) });
const replyWithConflict = () => buildErrorReply(409, 'version_conflict');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startDevice(server: FakeServer, storage = createMemoryStorage()) {
  const store = await createTestStore(server, storage);
  await signInTestUser(store);
  return store;
}

function countIdempotencyKeys(server: FakeServer) {
  return new Set(server.getRequests('POST /tours').map(({ body }) => body.idempotencyKey)).size;
}

describe('a new tour', () => {
  test('repeats its idempotency key after a failure and a restart', async () => {
    const server = createFakeServer();
    const storage = createMemoryStorage();
    const store = await startDevice(server, storage);
    await expect(store.dispatch(saveTour(NEW_DRAFT, TEXTS))).rejects.toMatchObject({
      code: 'network_error',
    });
    await jest.advanceTimersByTimeAsync(100);
    server.handlers['POST /tours'] = replyWithTour;

    await (await startDevice(server, storage)).dispatch(saveTour(NEW_DRAFT, TEXTS));

    expect(countIdempotencyKeys(server)).toBe(1);
  });

  test('repeats its idempotency key after the app is killed during the request', async () => {
    const server = createFakeServer({ 'POST /tours': () => new Promise(() => {}) });
    const storage = createMemoryStorage();
    void (await startDevice(server, storage)).dispatch(saveTour(NEW_DRAFT, TEXTS));
    await jest.advanceTimersByTimeAsync(100);
    server.handlers['POST /tours'] = replyWithTour;

    await (await startDevice(server, storage)).dispatch(saveTour(NEW_DRAFT, TEXTS));

    expect(server.getRequests('POST /tours')).toHaveLength(2);
    expect(countIdempotencyKeys(server)).toBe(1);
  });

  test('gets a new key after a success', async () => {
    const server = createFakeServer({ 'POST /tours': replyWithTour });
    const store = await startDevice(server);

    await store.dispatch(saveTour(NEW_DRAFT, TEXTS));
    await store.dispatch(saveTour(NEW_DRAFT, TEXTS));

    expect(countIdempotencyKeys(server)).toBe(2);
  });

  test('gets a new key when the plan changed after a failure', async () => {
    const server = createFakeServer();
    const store = await startDevice(server);
    const changedDraft = { ...NEW_DRAFT, request: { ...NEW_DRAFT.request, roundTrip: true } };

    await store.dispatch(saveTour(NEW_DRAFT, TEXTS)).catch(() => {});
    await store.dispatch(saveTour(changedDraft, TEXTS)).catch(() => {});

    expect(countIdempotencyKeys(server)).toBe(2);
  });

  test('takes the name of the retry when an earlier attempt had been stored', async () => {
    const server = createFakeServer({
      'POST /tours': () => ({ data: buildTour({ title: 'Earlier name' }) }),
      'PUT /tours/tour-1': ({ body }) => ({ data: buildTour({ title: body.title }) }),
    });

    const { tour } = await (await startDevice(server)).dispatch(saveTour(NEW_DRAFT, TEXTS));

    expect(tour.title).toBe('Evening ride');
  });
});

test.each([
  ['an official route', buildOfficialTour()],
  ['an own tour that was opened signed out', buildTour({ isOwn: false, isTrimmed: true })],
  ["a previous user's tour", buildTour({ ownerId: 'user-2' })],
])('%s is saved as a copy', async (_, source) => {
  const server = createFakeServer({ 'POST /tours': replyWithTour });

  await (await startDevice(server)).dispatch(saveTour(createUnchangedDraft(source), TEXTS));

  expect(server.getRequests('POST /tours')[0].body).toMatchObject({ sourceTourId: source.id });
});

describe('an own tour', () => {
  test('is updated in the version that was opened', async () => {
    const server = createFakeServer({ 'PUT /tours/tour-1': replyWithTour });

    await (await startDevice(server)).dispatch(saveTour(OWN_DRAFT, TEXTS));

    expect(server.getRequests('PUT /tours/tour-1')[0].body).toMatchObject({ version: 3, ...TEXTS });
  });

  test('reports a conflict with the newer version', async () => {
    const newerTour = buildTour({ version: 4, title: 'Renamed at the desk' });
    const server = createFakeServer({
      'PUT /tours/tour-1': replyWithConflict,
      'GET /tours/tour-1': () => ({ data: newerTour }),
    });

    const result = await (await startDevice(server)).dispatch(saveTour(OWN_DRAFT, TEXTS));

    expect(result).toEqual({ status: 'conflict', tour: newerTour });
  });

  test('does not conflict with the same edit, whose reply was lost', async () => {
    const server = createFakeServer({
      'PUT /tours/tour-1': replyWithConflict,
      'GET /tours/tour-1': replyWithTour,
    });

    const result = await (await startDevice(server)).dispatch(saveTour(OWN_DRAFT, TEXTS));

    expect(result.status).toBe('saved');
  });

  test('is created again when another device has deleted it', async () => {
    const server = createFakeServer({
      'PUT /tours/tour-1': () => buildErrorReply(404, 'tour_not_found'),
      'POST /tours': () => ({ data: buildTour({ ...TEXTS, id: 'tour-2' }) }),
    });

    const { tour } = await (await startDevice(server)).dispatch(saveTour(OWN_DRAFT, TEXTS));

    expect(tour.id).toBe('tour-2');
  });

  test('in the Planner follows a publication on this device', async () => {
    const server = createFakeServer({
      'PUT /tours/tour-1/publication': () => ({ data: buildTour({ version: 2 }) }),
    });
    const store = await startDevice(server);
    store.dispatch(loadTour(buildTour({ version: 1 })));

    await store.dispatch(api.endpoints.publishTour.initiate('tour-1'));

    expect(selectPlanDraft(store.getState())?.source?.version).toBe(2);
  });
});
