import {
  ACCESS_TOKEN_LIFETIME_S,
  buildErrorReply,
  buildSession,
  buildUser,
  signInTestUser,
} from '../../test/accountBuilders';
import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer, type FakeReply, type FakeRequest } from '../../test/fakeServer';
import { createLineRoute } from '../../test/rideSimulation';
import { api } from '../api/generated';
import { selectHasUnfinishedRide } from '../guidance/guidanceSelectors';
import { startRide } from '../guidance/ridePlanSlice';
import type { AppStore } from '../store/createStore';
import { deleteAccount, signIn, signOut } from './accountActions';
import { selectCachedUser, selectIsSessionExpired, selectIsSignedIn } from './accountSlice';
import { TokenStore } from './tokenStore';

const UNAUTHORIZED = buildErrorReply(401, 'unauthorized');
const FORCE_REFETCH = { forceRefetch: true, subscribe: false };

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

/** A signed-in store with one cached query, whose access token the server then refuses. */
async function createRevokedStore() {
  const server = createFakeServer({ 'GET /region': () => ({ data: { name: 'Cached' } }) });
  const keychain = createMemoryStorage();
  const store = await createTestStore(server, undefined, new TokenStore(keychain));
  const session = await signInTestUser(store);
  await store.dispatch(api.endpoints.getRegion.initiate());

  const isRefused = (request: FakeRequest) =>
    request.authorization === `Bearer ${session.accessToken}`;
  server.handlers['GET /me'] = request =>
    isRefused(request) || !request.authorization ? UNAUTHORIZED : { data: buildUser() };
  server.handlers['GET /config'] = request => (isRefused(request) ? UNAUTHORIZED : { data: {} });
  server.handlers['POST /auth/refresh'] = () => ({ data: buildSession() });
  return { keychain, server, session, store };
}

function fetchProfile(store: AppStore) {
  return store.dispatch(api.endpoints.getProfile.initiate(undefined, FORCE_REFETCH));
}

function fetchPublicContent(store: AppStore) {
  return store.dispatch(api.endpoints.getClientConfig.initiate(undefined, FORCE_REFETCH));
}

function hasCachedData(store: AppStore) {
  return api.endpoints.getRegion.select()(store.getState()).isSuccess;
}

describe('a refused access token', () => {
  test('is refreshed once for concurrent requests, which then succeed', async () => {
    const { server, store } = await createRevokedStore();

    const results = await Promise.all([fetchProfile(store), fetchPublicContent(store)]);

    expect(results.map(result => result.isSuccess)).toEqual([true, true]);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('does not cause a second refresh when the new token is refused too', async () => {
    const { server, store } = await createRevokedStore();
    server.handlers['GET /me'] = () => UNAUTHORIZED;

    await fetchProfile(store);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('keeps the session when the refresh gets no reply', async () => {
    const { server, store } = await createRevokedStore();
    delete server.handlers['POST /auth/refresh'];

    const { error } = await fetchProfile(store);

    expect(error).toMatchObject({ code: 'network_error' });
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('expires the session and keeps cached data when the refresh is refused', async () => {
    const { server, store } = await createRevokedStore();
    server.handlers['POST /auth/refresh'] = () => UNAUTHORIZED;

    await fetchProfile(store);

    expect(selectIsSessionExpired(store.getState())).toBe(true);
    expect(hasCachedData(store)).toBe(true);
  });

  test('does not block public content when the refresh is refused', async () => {
    const { server, store } = await createRevokedStore();
    server.handlers['POST /auth/refresh'] = () => UNAUTHORIZED;

    expect((await fetchPublicContent(store)).isSuccess).toBe(true);
  });

  test('clears cached data when the account was deleted on another device', async () => {
    const { server, store } = await createRevokedStore();
    server.handlers['POST /auth/refresh'] = () => buildErrorReply(401, 'account_deleted');

    await fetchProfile(store);

    expect(selectCachedUser(store.getState())).toBeNull();
    expect(hasCachedData(store)).toBe(false);
  });
});

test('refreshes an expired access token before the request', async () => {
  const { server, store } = await createRevokedStore();
  jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_S * 1000);

  await fetchProfile(store);

  expect(server.getRequests('GET /me')).toHaveLength(1);
});

test('discards the reply to a refresh that a sign-out overtook', async () => {
  const { keychain, server, store } = await createRevokedStore();
  const replied = new Promise<void>(resolve => {
    server.handlers['POST /auth/refresh'] = async (): Promise<FakeReply> => {
      await store.dispatch(signOut());
      setTimeout(resolve);
      return { data: buildSession() };
    };
  });

  await Promise.all([fetchProfile(store), replied]);

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(await new TokenStore(keychain).readCredential()).toBeNull();
});

test.each([
  { userId: 'user-1', isDataKept: true },
  { userId: 'user-2', isDataKept: false },
])('signing in again as $userId keeps cached data: $isDataKept', async ({ userId, isDataKept }) => {
  const { store } = await createRevokedStore();

  await signInTestUser(store, { id: userId });

  expect(hasCachedData(store)).toBe(isDataKept);
});

test('sign-out asks the server to revoke, and clears the device even offline', async () => {
  const { keychain, server, session, store } = await createRevokedStore();

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: session.refreshToken } },
  ]);
  expect(await new TokenStore(keychain).readCredential()).toBeNull();
  expect(hasCachedData(store)).toBe(false);
});

test('a failed deletion keeps the user signed in', async () => {
  const { store } = await createRevokedStore();

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a deletion succeeds when an earlier attempt already deleted the account', async () => {
  const { server, store } = await createRevokedStore();
  server.handlers['DELETE /me'] = () => UNAUTHORIZED;
  server.handlers['POST /auth/refresh'] = () => buildErrorReply(401, 'account_deleted');

  await expect(store.dispatch(deleteAccount())).resolves.toBeUndefined();
});

test('no token or password enters the Redux state', async () => {
  const server = createFakeServer({ 'POST /auth/login': () => ({ data: buildSession() }) });
  const store = await createTestStore(server);

  await store.dispatch(signIn({ email: 'alex@example.com', password: 'secret' }));

  expect(JSON.stringify(store.getState())).not.toMatch(/signature|refresh-token|secret/);
});

test('tokens that outlived a reinstallation are not sent', async () => {
  const { keychain, server } = await createRevokedStore();
  const reinstalledStore = await createTestStore(server, undefined, new TokenStore(keychain));

  await fetchPublicContent(reinstalledStore);

  expect(server.getRequests('GET /config')).toMatchObject([{ authorization: undefined }]);
});

describe('a ride in progress', () => {
  async function createRidingStore() {
    const { server, store } = await createRevokedStore();
    const route = createLineRoute([
      [0, 0],
      [500, 0],
    ]);
    store.dispatch(startRide({ title: 'Way home', route }));
    return { server, store };
  }

  test('outlives an expired session', async () => {
    const { server, store } = await createRidingStore();
    server.handlers['POST /auth/refresh'] = () => UNAUTHORIZED;

    await fetchProfile(store);

    expect(selectHasUnfinishedRide(store.getState())).toBe(true);
  });

  test('is not left to the next user', async () => {
    const { store } = await createRidingStore();

    await signInTestUser(store, { id: 'user-2' });

    expect(store.getState().ridePlan.plan).toBeNull();
  });
});

test('the device still counts as offline after a sign-out without a connection', async () => {
  const { store } = await createRevokedStore();
  store.dispatch(api.internalActions.onOffline());

  await store.dispatch(signOut());

  expect(store.getState().api.config.online).toBe(false);
});
