import { act, screen } from '@testing-library/react-native';

import { buildSession, buildUser, signInTestUser } from '../../../core/test/accountBuilders';
import { createFakeServer } from '../../../core/test/fakeServer';
import { pressButton, pressControl, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ProfileScreen } from './ProfileScreen';

type Handlers = Parameters<typeof createFakeServer>[0];

const GOOGLE_CONFIG = { data: { google: { webClientId: 'web' }, apple: null } };

async function renderProfile(handlers: Handlers = {}) {
  const rendered = await renderWithProviders(<ProfileScreen />, {
    server: createFakeServer(handlers),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return rendered;
}

async function renderSignedInProfile(handlers: Handlers = {}) {
  const rendered = await renderProfile(handlers);
  await act(() => signInTestUser(rendered.store));
  return rendered;
}

describe('signed out', () => {
  test('offers the configured providers only', async () => {
    await renderProfile({ 'GET /config': () => GOOGLE_CONFIG });

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
  });

  test('signs in with a provider', async () => {
    await renderProfile({
      'GET /config': () => GOOGLE_CONFIG,
      'POST /auth/social': () => ({ data: buildSession({ socialProvider: 'google' }) }),
    });

    await pressButton('Sign in with Google');

    expect(screen.getByText('Signed in with Google')).toBeOnTheScreen();
  });

  test("sends nothing when the user cancels the provider's dialog", async () => {
    const { platform, server } = await renderProfile({ 'GET /config': () => GOOGLE_CONFIG });
    platform.socialLogin.requestCredential = async () => null;

    await pressButton('Sign in with Google');

    expect(server.getRequests('POST /auth/social')).toEqual([]);
  });

  test('changes the language', async () => {
    await renderProfile();

    await pressButton(/Language/);
    await pressControl('radio', 'Deutsch');

    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  test('stores the map style in the profile', async () => {
    const { server } = await renderSignedInProfile({
      'GET /region': () => ({ data: { cityMap: {} } }),
    });

    await pressButton(/Map style default/);
    await pressControl('radio', /City map/);

    expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { defaultMapStyle: 'city' } }]);
  });

  test('shows a changed name', async () => {
    await renderSignedInProfile({ 'PATCH /me': ({ body }) => ({ data: buildUser(body) }) });

    await pressButton('Edit name');
    await typeText('Name', 'Kim');
    await pressButton('Save');

    expect(screen.getByText('Kim')).toBeOnTheScreen();
  });

  test('keeps the tokens out of the unencrypted storage', async () => {
    const { platform } = await renderSignedInProfile();
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(await platform.secureStorage.getItem('session')).toMatch(/refresh-token/);
    expect(await platform.keyValueStorage.getItem('session')).toBeNull();
    expect(await platform.keyValueStorage.getItem('persist:account')).not.toMatch(/token/i);
  });

  test('signs out', async () => {
    await renderSignedInProfile();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('deletes the account only after confirmation', async () => {
    const { server } = await renderSignedInProfile({
      'DELETE /me': () => ({ status: 204, data: '' }),
    });

    await pressButton('Delete account');
    expect(server.getRequests('DELETE /me')).toEqual([]);
    await pressButton('Delete for good');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('shows a failed deletion in the dialog', async () => {
    await renderSignedInProfile();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  });
});
