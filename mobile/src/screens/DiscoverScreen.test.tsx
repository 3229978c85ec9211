import { act, screen } from '@testing-library/react-native';

import { buildErrorReply, buildUser } from '../../../core/test/accountBuilders';
import { buildOfficialTour, buildPageReply } from '../../../core/test/tourBuilders';
import { pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderTours';

const TOUR = buildOfficialTour({ title: 'Forts' });
const replyWithFeed = () =>
  buildPageReply([{ id: TOUR.id, category: 'officialRoute', tour: TOUR, sight: null }]);

test('an empty feed offers a retry', async () => {
  const { server } = await renderApp({ 'GET /feed': () => buildPageReply([]) });
  expect(screen.getByText('No suggestions yet')).toBeOnTheScreen();
  server.handlers['GET /feed'] = replyWithFeed;

  await pressButton('Retry');

  expect(screen.getByText('Forts')).toBeOnTheScreen();
});

test('a category is filtered on the server', async () => {
  const { server } = await renderApp({ 'GET /feed': replyWithFeed });

  await pressControl('checkbox', 'Community tips');

  expect(server.getRequests('GET /feed').at(-1)?.params.category).toBe('communityTip');
});

test('"See all" opens the matching segment of Tours each time', async () => {
  const tips = ['first', 'second'].map(id => ({
    id,
    category: 'communityTip',
    tour: buildOfficialTour({ id, kind: 'tip' }),
  }));
  await renderApp({ 'GET /feed': () => buildPageReply(tips) });
  await pressButton('See all');
  await pressControl('radio', 'Official');
  await pressControl('tab', 'Discover');

  await pressButton('See all');

  expect(screen.getByRole('radio', { name: 'Tips' })).toBeChecked();
});

describe('the heart', () => {
  const handlers = {
    'GET /feed': replyWithFeed,
    'GET /me/tours/versions': () => buildPageReply([]),
  };

  test('asks a signed-out user to sign in', async () => {
    await renderApp({ ...handlers });

    await pressButton('Add Forts to favourites');

    expect(screen.getByText(/Sign in to keep your favourites/)).toBeOnTheScreen();
  });

  test('fills before the server has replied', async () => {
    await renderApp({ ...handlers, 'PUT /tours/tour-1/favorite': () => new Promise(() => {}) }, {});

    await pressButton('Add Forts to favourites');

    expect(screen.getByRole('button', { name: 'Remove Forts from favourites' })).toBeOnTheScreen();
  });

  test('empties again and names the cause when the server refuses', async () => {
    const refuse = () => buildErrorReply(409, 'favorite_limit_reached');
    await renderApp({ ...handlers, 'PUT /tours/tour-1/favorite': refuse }, {});

    await pressButton('Add Forts to favourites');

    expect(screen.getByRole('button', { name: 'Add Forts to favourites' })).toBeOnTheScreen();
    expect(screen.getByText(/up to 2,000 favourites/)).toBeOnTheScreen();
  });

  test('reloads the saved tours and not the feed', async () => {
    const { server } = await renderApp(
      { ...handlers, 'PUT /tours/tour-1/favorite': () => ({ status: 204, data: '' }) },
      {},
    );
    const countRequests = () =>
      ['GET /me/tours/versions', 'GET /feed'].map(endpoint => server.getRequests(endpoint).length);
    const [versionCount, feedCount] = countRequests();

    await pressButton('Add Forts to favourites');

    expect(countRequests()).toEqual([versionCount + 1, feedCount]);
  });
});

test('a feed that failed to load leads a signed-in user to the saved tours', async () => {
  await renderApp({}, buildUser());

  await pressButton('My tours');

  expect(screen.getByRole('heading', { name: 'My tours' })).toBeOnTheScreen();
});

test('a loaded feed says when the device goes offline', async () => {
  const { platform } = await renderApp({ 'GET /feed': replyWithFeed });

  await act(async () => platform.connectivity.setIsOnline(false));

  expect(screen.getByText('You are offline. Saved tours still work.')).toBeOnTheScreen();
});
