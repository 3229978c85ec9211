import { act, screen } from '@testing-library/react-native';

import { buildPlace, STATION } from '../../../core/test/placeBuilders';
import { createPosition } from '../../../core/test/routeBuilders';
import { pressButton, pressControl, typeText } from '../../test/interactions';
import { advanceTime } from '../../test/renderTours';
import { buildPageReply } from '../../../core/test/tourBuilders';
import { renderPlaces } from '../../test/renderPlaces';

const CASTLE = buildPlace();

async function renderList(places = [CASTLE, STATION]) {
  const result = await renderPlaces({
    'GET /places': ({ params }) => buildPageReply(params.q ? [] : places),
    'GET /places/markers': () => buildPageReply(places),
  });
  return {
    ...result,
    getLastParams: () => result.server.getRequests('GET /places').at(-1)?.params,
  };
}

async function searchFor(text: string) {
  await typeText('Search by name', text);
  await advanceTime(300);
  await advanceTime(100);
}

test('an unnamed amenity is called by its subcategory', async () => {
  await renderList([buildPlace({ name: '', category: 'other', subcategory: 'drinkingWater' })]);

  expect(screen.getByRole('button', { name: 'Drinking water' })).toBeOnTheScreen();
});

test('the server filters by category and subcategory', async () => {
  const { getLastParams } = await renderList();

  await pressControl('checkbox', 'Sights');
  await pressControl('checkbox', 'Museum');

  expect(getLastParams()).toMatchObject({ category: 'sight', subcategory: 'museum' });
});

test('a search without a match offers the way back to all places', async () => {
  await renderList();
  await searchFor('nowhere');

  await pressButton('Show all places');

  expect(await screen.findByText('Moat Castle')).toBeOnTheScreen();
});

test('a region without places says so', async () => {
  await renderList([]);

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('a list of 10,000 places renders only the rows near the viewport', async () => {
  await renderList(Array.from({ length: 10_000 }, (_, index) => buildPlace({ id: `p${index}` })));

  expect(screen.getAllByTestId('place').length).toBeLessThan(100);
});

test('opening the tab does not ask for the position', async () => {
  const { getLastParams } = await renderList();

  expect(getLastParams()).toMatchObject({ lat: undefined });
});

test('"Near me" orders the list by distance', async () => {
  const { getLastParams } = await renderList();

  await pressButton('Near me');

  expect(getLastParams()).toMatchObject(createPosition(0));
  expect(screen.getByText('Nearest first')).toBeOnTheScreen();
});

test.each([
  [199, 0],
  [201, 201],
])('after a move of %d m the list is ordered from %d m', async (moveM, expectedM) => {
  const { platform, getLastParams } = await renderList();
  await pressButton('Near me');
  await pressControl('tab', 'Profile');
  platform.location.emitFix(createPosition(moveM));

  await pressControl('tab', 'Places');

  expect(getLastParams()).toMatchObject(createPosition(expectedM));
});

test('a rider outside the region keeps the highlights first', async () => {
  const { platform } = await renderList();
  platform.location.emitFix({ lat: 40, lon: 5 });

  await pressButton('Near me');

  expect(screen.getByText('You are outside the planning area.')).toBeOnTheScreen();
  expect(screen.getByText('Highlights first')).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const { platform } = await renderList();
  platform.location.permission = 'denied';
  await pressButton('Near me');

  await pressButton('Settings');

  expect(platform.location.openSettings).toHaveBeenCalledTimes(1);
});

test('the map draws only the selected category', async () => {
  await renderList();
  await pressButton('Map');

  await pressControl('checkbox', 'Stops');

  expect(screen.getByTestId('map').props.content.places).toEqual([STATION]);
});

test('pressing a marker shows its card', async () => {
  await renderList();
  await pressButton('Map');

  await act(async () =>
    screen.getByTestId('map').props.onPress(CASTLE, { kind: 'place', id: CASTLE.id }),
  );

  expect(screen.getByRole('heading', { name: 'Moat Castle' })).toBeOnTheScreen();
});
