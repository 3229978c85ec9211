import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { EMPTY_PLAN } from '../planner/plan';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function restoreState(sliceName: string, key: string, value: unknown) {
  const storage = createMemoryStorage();
  await storage.setItem(`persist:${sliceName}`, JSON.stringify({ [key]: JSON.stringify(value) }));
  return (await createTestStore(createFakeServer(), storage)).getState();
}

test.each([
  ['account', 'user', { id: 'user-1' }],
  ['closures', 'items', [null]],
  ['guidance', 'checkpoint', { progressM: 0 }],
  ['planner', 'plan', null],
  ['planner', 'plan', { ...EMPTY_PLAN, waypoints: [null] }],
  ['planner', 'lastRoute', { route: {} }],
  ['planner', 'sourceTour', 7],
  ['ridePlan', 'plan', { title: 'Canal loop' }],
  ['settings', 'theme', 'sepia'],
  ['settings', 'language', 'fr'],
  ['settings', 'defaultMapStyle', null],
])('discards a stored %s.%s of %j', async (sliceName, key, value) => {
  const initialState = (await createTestStore(createFakeServer())).getState();

  const state = await restoreState(sliceName, key, value);

  expect(state[sliceName][key]).toEqual(initialState[sliceName][key]);
});

test('restores a slice that was stored with fewer keys', async () => {
  const { settings } = await restoreState('settings', 'theme', 'dark');

  expect(settings).toMatchObject({ theme: 'dark', language: 'system' });
});
