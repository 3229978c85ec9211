import { buildUser, signInTestUser } from '../../test/accountBuilders';
import { createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { api, type User } from '../api/generated';
import { changeDefaultMapStyle } from './accountActions';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function createSyncedStore() {
  const server = createFakeServer({ 'GET /me': () => ({ data: buildUser() }) });
  const store = await createTestStore(server);
  await signInTestUser(store);
  await store.dispatch(api.endpoints.getProfile.initiate());

  async function enterForeground(profile: User) {
    server.handlers['GET /me'] = () => ({ data: profile });
    store.dispatch(api.internalActions.onFocus());
    await jest.advanceTimersByTimeAsync(0);
  }
  return { enterForeground, store };
}

test('adopts a map style from another device when the app enters the foreground', async () => {
  const { enterForeground, store } = await createSyncedStore();

  await enterForeground(buildUser({ defaultMapStyle: 'city' }));

  expect(store.getState().settings.defaultMapStyle).toBe('city');
});

test('keeps a map style that was chosen offline', async () => {
  const { enterForeground, store } = await createSyncedStore();
  await expect(store.dispatch(changeDefaultMapStyle('aerial'))).rejects.toBeDefined();

  await enterForeground(buildUser());

  expect(store.getState().settings.defaultMapStyle).toBe('aerial');
});
