import type { ReachableStation } from '@spokeway/core/api/generated';
import { startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { act, screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../core/test/accountBuilders';
import { BOARD_CLOCK, buildDeparture, STATION } from '../../../core/test/placeBuilders';
import { createLineRoute } from '../../../core/test/rideSimulation';
import { createPosition, createRoute } from '../../../core/test/routeBuilders';
import { pressButton } from '../../test/interactions';
import { advanceTime } from '../../test/renderTours';
import { buildPageReply } from '../../../core/test/tourBuilders';
import { renderPlaces } from '../../test/renderPlaces';

const REACHABLE_STATION = {
  stop: STATION,
  distanceM: 3000,
  durationS: 720,
  departures: [buildDeparture()],
};

function renderTab(items: ReachableStation[] = [REACHABLE_STATION]) {
  return renderPlaces({
    'GET /places': () => buildPageReply([STATION]),
    'GET /stations/reachable': () => ({ data: { ...BOARD_CLOCK, items, nextCursor: null } }),
  });
}

async function openStations() {
  await pressButton(/Get home by train/);
  await advanceTime(100);
}

test('shows the ride to a station with the time of arrival', async () => {
  await renderTab();

  await openStations();

  expect(screen.getByText('3.0 km · 0:12 h · arrive 14:33')).toBeOnTheScreen();
});

test.each([
  ['Live data unavailable', [{ ...REACHABLE_STATION, departures: null }]],
  ['No train leaves soon after you arrive.', [{ ...REACHABLE_STATION, departures: [] }]],
  ['No station within reach', []],
])('a list without trains says "%s"', async (text, items) => {
  await renderTab(items);

  await openStations();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a denied permission is explained', async () => {
  const { platform } = await renderTab();
  platform.location.permission = 'denied';

  await openStations();

  expect(screen.getByText('Location access is off.')).toBeOnTheScreen();
});

test('"Ride there" leaves for guidance from the current position', async () => {
  const { platform, server } = await renderTab();
  await openStations();
  platform.location.emitFix(createPosition(500));

  await pressButton('Ride there');

  expect(server.getRequests('POST /route')[0].body).toMatchObject({
    waypoints: [createPosition(500), { placeId: STATION.id }],
  });
  expect(screen.queryByRole('heading', { name: 'Get home by train' })).toBeNull();
});

test('"Ride there" reports a failed route', async () => {
  const { server } = await renderTab();
  await openStations();
  server.handlers['POST /route'] = () => buildErrorReply(404, 'no_route');

  await pressButton('Ride there');

  expect(await screen.findByText('No route between these points')).toBeOnTheScreen();
});

test('a route that arrives after the rider has left starts no guidance', async () => {
  const { server } = await renderTab();
  await openStations();
  server.handlers['POST /route'] = ({ body }) =>
    new Promise(resolve => setTimeout(resolve, 1000, { data: createRoute(body) }));
  await pressButton('Ride there');
  await pressButton('Back');

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Places' })).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Orchard tour'],
  ['Start new ride', STATION.name],
])('during a ride, "Ride there" and "%s" leave the ride "%s"', async (answer, expectedTitle) => {
  const { store } = await renderTab();
  await openStations();
  const route = createLineRoute([
    [0, 0],
    [500, 0],
  ]);
  await act(async () => store.dispatch(startRide({ title: 'Orchard tour', route })));

  await pressButton('Ride there');
  await pressButton(answer);

  expect(store.getState().ridePlan).toMatchObject({
    plan: { title: expectedTitle },
    replacement: null,
  });
});
