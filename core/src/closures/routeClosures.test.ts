import { buildClosure, buildLine } from '../../test/closureBuilders';
import { createMemoryStorage, createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { api } from '../api/generated';
import { createFormatters } from '../format/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { selectClosures } from './closuresSlice';
import { listRideWarnings } from './closureWarnings';
import { findRouteClosures } from './routeClosures';

const NOW_MS = Date.parse('2026-05-01T08:00:00Z');
const STRAIGHT_ROUTE = { geometry: buildLine([0, 0], [1000, 0]) };

// prettier-ignore
test.each([
  ['along it', buildLine([0, 0], [1000, 0]), 1],
  ['along it in reverse', buildLine([1000, 0], [0, 0]), 1],
  ['along it and back', buildLine([0, 0], [1000, 0], [0, 0]), 1],
  ['along a part of it', buildLine([0, 0], [430, 0], [430, 500]), 1],
  ['along it with the error of a GPX track', buildLine([0, 6], [450, 9], [520, -4], [1000, 3]), 1],
  ['across it', buildLine([500, -300], [500, 300]), 0],
  ['up to its start', buildLine([0, 0], [400, 0], [400, 500]), 0],
  ['off at a narrow fork at its start', buildLine([0, 0], [400, 0], [1000, 150]), 0],
  ['beside it, outside its tolerance', buildLine([0, 16], [1000, 16]), 0],
])('matches a closure only where a route follows it: route %s', (_description, geometry, expectedCount) => {
  expect(findRouteClosures({ geometry }, [buildClosure()], NOW_MS)).toHaveLength(expectedCount);
});

test('finds a closure of a few metres', () => {
  const closure = buildClosure({ coordinates: buildLine([400, 0], [406, 0]).coordinates });

  expect(findRouteClosures(STRAIGHT_ROUTE, [closure], NOW_MS)).toHaveLength(1);
});

test('lists closures in riding order', () => {
  const earlier = buildClosure({ coordinates: buildLine([200, 0], [100, 0]).coordinates });

  const matches = findRouteClosures(STRAIGHT_ROUTE, [buildClosure(), earlier], NOW_MS);

  expect(matches.map(({ distM }) => Math.round(distM / 100))).toEqual([1, 4]);
});

test.each([
  ['has just ended', { endsAt: '2026-05-01T08:00:00Z' }, 0],
  ['starts during the day', { startsAt: '2026-05-01T14:00:00Z' }, 1],
  ['starts tomorrow', { startsAt: '2026-05-02T08:00:00Z' }, 0],
])(
  'warns a ride only of closures that it can meet: one that %s',
  (_description, period, expectedCount) => {
    const warnings = listRideWarnings(
      createI18n('en').t,
      createFormatters('en'),
      { title: 'Ride', route: STRAIGHT_ROUTE },
      [buildClosure(period)],
      NOW_MS,
    );

    expect(warnings).toHaveLength(expectedCount);
  },
);

test('the last known closures survive a restart without a connection', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const storage = createMemoryStorage();
  const server = createFakeServer({
    'GET /closures': () => ({ data: { items: [buildClosure()] } }),
  });
  await (await createTestStore(server, storage)).dispatch(api.endpoints.listClosures.initiate());
  await jest.advanceTimersByTimeAsync(100);

  const offlineStore = await createTestStore(createFakeServer(), storage);
  await offlineStore.dispatch(api.endpoints.listClosures.initiate());

  expect(selectClosures(offlineStore.getState())).toEqual([buildClosure()]);
});
