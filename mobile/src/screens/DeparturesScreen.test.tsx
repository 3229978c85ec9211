import { api } from '@spokeway/core/api/generated';
import { act, screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../core/test/accountBuilders';
import { buildBoard, buildDeparture, STATION } from '../../../core/test/placeBuilders';
import { createFakeServer, type FakeReply } from '../../../core/test/fakeServer';
import { createPosition } from '../../../core/test/routeBuilders';
import { renderWithProviders } from '../../test/renderWithProviders';
import { DeparturesScreen } from './DeparturesScreen';
import { pressButton } from '../../test/interactions';
import { advanceTime } from '../../test/renderTours';
import { buildPageReply } from '../../../core/test/tourBuilders';
import { renderPlaces } from '../../test/renderPlaces';

const DEPARTURES = `GET /stops/${STATION.stopId}/departures`;
const UNAVAILABLE_REPLY = buildErrorReply(503, 'departures_unavailable');
const LAST_UPDATE_TEXT = 'Live data unavailable\nLast update 14:21';

async function renderMonitor(reply: FakeReply = { data: buildBoard() }) {
  const result = await renderPlaces({
    'GET /places': () => buildPageReply([STATION]),
    [DEPARTURES]: () => reply,
  });
  await pressButton(/Central/);
  return { ...result, countRequests: () => result.server.getRequests(DEPARTURES).length };
}

function advanceSeconds(seconds: number) {
  return advanceTime(seconds * 1000);
}

test.each([
  [59, 1],
  [61, 2],
])('after %d s the monitor has sent %d requests', async (seconds, requestCount) => {
  const { countRequests } = await renderMonitor();

  await advanceSeconds(seconds);

  expect(countRequests()).toBe(requestCount);
});

test('does not refresh beneath another screen', async () => {
  const { countRequests } = await renderMonitor();
  await pressButton('About this stop');

  await advanceSeconds(130);

  expect(countRequests()).toBe(1);
});

test('does not refresh in the background', async () => {
  const { store, countRequests } = await renderMonitor();
  await act(async () => store.dispatch(api.internalActions.onFocusLost()));

  await advanceSeconds(130);

  expect(countRequests()).toBe(1);
});

test('refreshes at once on return to the foreground', async () => {
  const { store, countRequests } = await renderMonitor();
  await act(async () => store.dispatch(api.internalActions.onFocusLost()));

  await act(async () => store.dispatch(api.internalActions.onFocus()));

  expect(countRequests()).toBe(2);
});

test('strikes a cancelled departure through', async () => {
  await renderMonitor({ data: buildBoard([buildDeparture({ cancelled: true })]) });

  expect(screen.getByText('14:26')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a list without any delay is not called live', async () => {
  await renderMonitor({ data: buildBoard([buildDeparture({ delayMin: null })]) });

  expect(screen.getByText('Timetable · updated 14:21')).toBeOnTheScreen();
});

test('a failed refresh keeps the last list with its time', async () => {
  const { server } = await renderMonitor();
  server.handlers[DEPARTURES] = () => UNAVAILABLE_REPLY;

  await advanceSeconds(61);

  expect(screen.getByText(LAST_UPDATE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Northtown')).toBeOnTheScreen();
});

test('reopening the monitor offline shows the last list', async () => {
  const { server } = await renderMonitor();
  await pressButton('Back');
  await advanceSeconds(300);
  delete server.handlers[DEPARTURES];

  await pressButton(/Central/);

  expect(screen.getByText(LAST_UPDATE_TEXT)).toBeOnTheScreen();
});

test('recovers by itself from a failed first request', async () => {
  const { server } = await renderMonitor(UNAVAILABLE_REPLY);
  server.handlers[DEPARTURES] = () => ({ data: buildBoard() });

  await advanceSeconds(61);

  expect(screen.getByText('Live · updated 14:21')).toBeOnTheScreen();
});

test.each([
  ['Live data unavailable', UNAVAILABLE_REPLY],
  ['No live departures', buildErrorReply(503, 'departures_not_configured')],
  ['No departures', { data: buildBoard([]) }],
])('a monitor without departures says "%s"', async (title, reply) => {
  await renderMonitor(reply);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

async function renderNearestStop(stops: (typeof STATION)[]) {
  const server = createFakeServer({
    'GET /places': () => buildPageReply(stops),
    [DEPARTURES]: () => ({ data: buildBoard() }),
  });
  const route = { params: { position: createPosition(2400) } };
  await renderWithProviders(<DeparturesScreen route={route} />, { server });
  await advanceTime();
  return server;
}

test('a position opens its nearest stop', async () => {
  const server = await renderNearestStop([STATION]);

  expect(server.getRequests('GET /places')).toMatchObject([
    { params: { category: 'transitStop', ...createPosition(2400) } },
  ]);
  expect(screen.getByText('Departures · 600 m from you')).toBeOnTheScreen();
});

test('a position in a region without stops says so', async () => {
  await renderNearestStop([]);

  expect(screen.getByText('No stop nearby')).toBeOnTheScreen();
});
