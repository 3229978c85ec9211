import { expireSession } from '@spokeway/core/account/accountSlice';
import { requireSignIn } from '@spokeway/core/account/requireSignIn';
import { act, screen } from '@testing-library/react-native';

import { buildErrorReply, buildSession, signInTestUser } from '../../../core/test/accountBuilders';
import { createFakeServer } from '../../../core/test/fakeServer';
import { pressButton, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RootNavigator } from './RootNavigator';

const EMAIL = 'alex@example.com';
const SIGNED_IN_REPLY = () => ({ data: buildSession() });

async function renderPrompt(handlers: Parameters<typeof createFakeServer>[0] = {}) {
  const server = createFakeServer(handlers);
  const { store } = await renderWithProviders(<RootNavigator />, {
    server,
    hasNavigationContainer: false,
  });
  const pendingSave = jest.fn();
  await act(async () => void requireSignIn(store, 'save', pendingSave));
  return { pendingSave, server };
}

async function submitSignIn() {
  await typeText('Email', EMAIL);
  await typeText('Password', 'a password');
  await pressButton('Sign in');
}

async function submitRegistration() {
  await typeText('Email', EMAIL);
  await pressButton('Create account');
  await typeText('Name', 'Alex');
  await typeText('Password', 'a password');
  await pressButton('Create account');
}

test('sign-in closes the prompt and resumes the pending action', async () => {
  const { pendingSave } = await renderPrompt({ 'POST /auth/login': SIGNED_IN_REPLY });
  expect(screen.getByText(/Sign in to save your tour/)).toBeOnTheScreen();

  await submitSignIn();

  expect(pendingSave).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Sign in to save your tour/)).toBeNull();
});

test('registration uses the typed email and resumes the pending action', async () => {
  const { pendingSave, server } = await renderPrompt({ 'POST /auth/register': SIGNED_IN_REPLY });

  await submitRegistration();

  expect(server.getRequests('POST /auth/register')).toMatchObject([{ body: { email: EMAIL } }]);
  expect(pendingSave).toHaveBeenCalledTimes(1);
});

test('a password reset sends the digits of a pasted code and resumes the action', async () => {
  const { pendingSave, server } = await renderPrompt({
    'POST /auth/password-reset': () => ({ status: 204, data: '' }),
    'POST /auth/password-reset/confirm': SIGNED_IN_REPLY,
  });
  await typeText('Email', EMAIL);
  await pressButton('Forgot password?');
  await pressButton('Send code');

  await typeText('Code', ' 123 456 ');
  await typeText('New password', 'a new password');
  await pressButton('Save password');

  expect(server.getRequests('POST /auth/password-reset/confirm')).toMatchObject([
    { body: { email: EMAIL, code: '123456' } },
  ]);
  expect(pendingSave).toHaveBeenCalledTimes(1);
});

test('going back closes the prompt without the pending action', async () => {
  const { pendingSave } = await renderPrompt();

  await pressButton('Back');

  expect(screen.queryByLabelText('Password')).toBeNull();
  expect(pendingSave).not.toHaveBeenCalled();
});

test('an incomplete form names the missing field and sends nothing', async () => {
  const { server } = await renderPrompt();
  await typeText('Email', EMAIL);

  await pressButton('Sign in');

  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/login')).toEqual([]);
});

test.each([
  [buildErrorReply(401, 'invalid_credentials'), 'The email or password is not correct.'],
  [buildErrorReply(429, 'too_many_requests', { retryAfterS: 61 }), /try again in 2 min/],
  [buildErrorReply(422, 'invalid_request', { fieldErrors: { email: [] } }), /Enter an email/],
])('a refused sign-in keeps the input and explains %j', async (reply, expectedText) => {
  await renderPrompt({ 'POST /auth/login': () => reply });

  await submitSignIn();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a sign-in can be repeated after a lost connection', async () => {
  const { pendingSave, server } = await renderPrompt();
  await submitSignIn();
  server.handlers['POST /auth/login'] = SIGNED_IN_REPLY;

  await pressButton('Sign in');

  expect(pendingSave).toHaveBeenCalledTimes(1);
});

test('a taken email is reported at its field', async () => {
  await renderPrompt({ 'POST /auth/register': () => buildErrorReply(409, 'email_taken') });

  await submitRegistration();

  expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(/already has an account/);
});

test('a session that expires in the background shows a banner, not the prompt', async () => {
  const { store } = await renderWithProviders(<RootNavigator />, { hasNavigationContainer: false });
  await act(() => signInTestUser(store));

  await act(async () => store.dispatch(expireSession()));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
});
