import { expireSession } from '@spokeway/core/account/accountSlice';
import { act, screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../core/test/accountBuilders';
import {
  buildOfficialTour,
  buildSavedTourHandlers,
  buildTour,
} from '../../../core/test/tourBuilders';
import { pressButton, pressControl } from '../../test/interactions';
import { openMyTours, renderApp } from '../../test/renderTours';

const SAVED_TOURS = [
  buildTour({ id: 'own', title: 'To the office' }),
  buildOfficialTour({ id: 'favorite', title: 'Forts', isFavorite: true }),
];

test('asks a signed-out user to sign in', async () => {
  await renderApp({});

  await openMyTours();

  expect(screen.getByText('Sign in to see your saved tours and favourites.')).toBeOnTheScreen();
});

test('lists the stored favourites while the server is unreachable', async () => {
  await renderApp(buildSavedTourHandlers(SAVED_TOURS), {});
  await openMyTours();

  await pressControl('radio', 'Favourites');

  expect(screen.getByText('Forts')).toBeOnTheScreen();
  expect(screen.queryByText('To the office')).toBeNull();
  expect(screen.getByText(/These tours are saved on this device/)).toBeOnTheScreen();
});

test('opens a private tour after the session has expired', async () => {
  const { server, store } = await renderApp(buildSavedTourHandlers(SAVED_TOURS), {});
  server.handlers['GET /tours/own'] = () => buildErrorReply(404, 'tour_not_found');
  await act(async () => store.dispatch(expireSession()));
  await openMyTours();

  await pressButton(/^Private/);

  expect(screen.getByRole('heading', { name: 'To the office' })).toBeOnTheScreen();
});
