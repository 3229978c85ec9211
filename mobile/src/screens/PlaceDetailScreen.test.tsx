import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../core/test/accountBuilders';
import type { FakeReply } from '../../../core/test/fakeServer';
import { buildPlace } from '../../../core/test/placeBuilders';
import { createPosition } from '../../../core/test/routeBuilders';
import { pressButton } from '../../test/interactions';
import { buildPageReply } from '../../../core/test/tourBuilders';
import { renderPlaces } from '../../test/renderPlaces';

const CASTLE = buildPlace();

async function renderDetail(reply: FakeReply = { data: CASTLE }) {
  const result = await renderPlaces({
    'GET /places': () => buildPageReply([CASTLE]),
    [`GET /places/${CASTLE.id}`]: () => reply,
  });
  await pressButton(/Moat Castle/);
  return result;
}

test('credits the photo', async () => {
  await renderDetail({
    data: buildPlace({ imageUrl: 'https://photo.test/1', imageCredit: 'Alex' }),
  });

  expect(screen.getByText('Photo: Alex')).toBeOnTheScreen();
});

test('shows each opening rule on its own line', async () => {
  await renderDetail({ data: buildPlace({ openingNotes: 'Mo-Fr 10:00-17:00; Su off' }) });

  expect(screen.getByText(/Sun closed/).props.children).toBe('Mon–Fri 10:00–17:00\nSun closed');
});

test('names the nearest node', async () => {
  const nearestNode = { id: 'node-41', number: 41, distanceM: 350, ...createPosition(2650) };
  await renderDetail({ data: buildPlace({ nearestNode }) });

  expect(screen.getByLabelText('Node 41')).toBeOnTheScreen();
  expect(screen.getByText('350 m away')).toBeOnTheScreen();
});

test('"Ride here" shows distance and time once the position is known', async () => {
  await renderDetail();

  await pressButton(/Ride here/);

  expect(await screen.findByText('3.0 km · 0:12 h from you')).toBeOnTheScreen();
});

test('"Ride here" requests no route for a rider who is at the place', async () => {
  const { platform, server } = await renderDetail();
  platform.location.emitFix(CASTLE);

  await pressButton(/Ride here/);

  expect(screen.getByText('You are already here')).toBeOnTheScreen();
  expect(server.getRequests('POST /route')).toEqual([]);
});

test('"Use as start" opens the Planner with the place', async () => {
  const { store } = await renderDetail();

  await pressButton('Use as start');

  expect(screen.getByRole('tab', { name: 'Planner' })).toBeSelected();
  expect(selectPlan(store.getState()).waypoints).toMatchObject([{ placeId: CASTLE.id }]);
});

test('a removed place says so', async () => {
  await renderDetail(buildErrorReply(404, 'place_not_found'));

  expect(screen.getByText('This place is no longer available.')).toBeOnTheScreen();
});

test('a failed request can be repeated', async () => {
  const { server } = await renderDetail(buildErrorReply(500, 'internal_error'));
  server.handlers[`GET /places/${CASTLE.id}`] = () => ({ data: CASTLE });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Moat Castle' })).toBeOnTheScreen();
});
