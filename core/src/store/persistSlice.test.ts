import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { EMPTY_PLAN } from '../planner/plan';
import { STORED_STATE_VERSION } from './persistSlice';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function restoreState(
  sliceName: string,
  key: string,
  value: unknown,
  version = STORED_STATE_VERSION,
) {
  const storage = createMemoryStorage();
  const fields = { [key]: JSON.stringify(value), _persist: JSON.stringify({ version }) };
  await storage.setItem(`persist:${sliceName}`, JSON.stringify(fields));
  return (await createTestStore(createFakeServer(), storage)).getState();
}

test.each([
  ['account', 'user', { id: 'user-1' }],
  ['closures', 'items', [null]],
  ['guidance', 'session', { progressM: 0 }],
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

test('a truncated slice starts empty and leaves the other slices', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('persist:planner', '{"plan":"{\\"waypoints\\":[{');
  await storage.setItem('persist:settings', JSON.stringify({ theme: '"dark"' }));

  const { planner, settings } = (await createTestStore(createFakeServer(), storage)).getState();

  expect([planner.plan, settings.theme]).toEqual([EMPTY_PLAN, 'dark']);
});

test('restores a slice that was stored with fewer keys', async () => {
  const { settings } = await restoreState('settings', 'theme', 'dark');

  expect(settings).toMatchObject({ theme: 'dark', language: 'system' });
});

describe('state of version 1', () => {
  test("a ride's checkpoint becomes its session", async () => {
    const progress = { progressM: 1200, skippedUntilM: 0, isHeadingToStart: false };
    const totals = { traveledM: 1250, ridingTimeS: 300, passedNodeNumbers: [41] };
    const record = { startedAtMs: Date.UTC(2026, 4, 1, 9), ...totals };
    const checkpoint = { status: 'active', ...progress, record };

    const { guidance } = await restoreState('guidance', 'checkpoint', checkpoint, 1);

    expect(guidance.session).toEqual({
      state: 'active',
      startedAt: '2026-05-01T09:00:00.000Z',
      ...progress,
      ...totals,
    });
  });

  test.each([null, { progressM: 0 }])('a checkpoint of %j gives no session', async checkpoint => {
    const { guidance } = await restoreState('guidance', 'checkpoint', checkpoint, 1);

    expect(guidance.session).toBeNull();
  });

  test('a slice without a migration is kept', async () => {
    const { settings } = await restoreState('settings', 'theme', 'dark', 1);

    expect(settings.theme).toBe('dark');
  });
});
