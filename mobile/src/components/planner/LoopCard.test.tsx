import { screen } from '@testing-library/react-native';

import type { FakeServer } from '../../../../core/test/fakeServer';
import { createPosition, createRoute } from '../../../../core/test/routeBuilders';
import {
  advanceTime,
  getMap,
  longPressMap,
  pressControl,
  renderPlanner,
} from '../../../test/renderPlanner';

const START = createPosition(0, 500);
const EAST_POINTS = [START, createPosition(4000, 500), createPosition(4000, 3500)];
const WEST_POINTS = [START, createPosition(-8000, 500), createPosition(-8000, 6500)];
const LOOPS = [EAST_POINTS, WEST_POINTS].map(waypoints =>
  createRoute({ waypoints, roundTrip: true }),
);

let server: FakeServer;

async function openLoops(items = LOOPS) {
  ({ server } = await renderPlanner());
  server.handlers['POST /route/loops'] = () => ({
    data: { items, planMode: 'door', routingMode: 'beautiful' },
  });
  await longPressMap(START);
  await pressControl('Suggest a loop');
}

test('draws the selected loop as the route and the other one beneath it', async () => {
  await openLoops();

  await pressControl(/24\.0/, 'radio');

  expect(getMap().props.content).toMatchObject({
    routeLine: LOOPS[1].geometry.coordinates,
    alternativeLines: [LOOPS[0].geometry.coordinates],
  });
});

test('a chosen loop becomes the waypoints of a round trip', async () => {
  await openLoops();

  await pressControl('Use this loop');

  expect(getMap().props.content.waypoints).toMatchObject(EAST_POINTS);
  expect(screen.getByRole('switch', { name: 'Round trip' })).toBeChecked();
});

test('closing the card keeps the plan', async () => {
  await openLoops();

  await pressControl('Close');

  expect(getMap().props.content.waypoints).toMatchObject([START]);
});

test('a longer distance asks for new loops', async () => {
  await openLoops();

  await pressControl('Longer');
  await advanceTime();

  expect(server.getRequests('POST /route/loops').at(-1)?.body).toMatchObject({ distanceM: 40_000 });
});

test('says when no loop exists', async () => {
  await openLoops([]);

  expect(screen.getByText(/^No loop of this length/)).toBeOnTheScreen();
});
