import { requestGoogleCredential } from './googleLogin';

const REDIRECT_URI = 'https://spokeway.test/sign-in-callback.html';

/** The fake window redirects at once, with the fragment that `buildFragment(state)` returns. */
function signInWithReply(buildFragment, { closed = false } = {}) {
  globalThis.window = {
    open(url) {
      const href = `${REDIRECT_URI}#${buildFragment(new URL(url).searchParams.get('state'))}`;
      return { closed, location: { href }, close: jest.fn() };
    },
  };
  return requestGoogleCredential('client-id', REDIRECT_URI);
}

test('the ID token of the redirect is the credential', async () => {
  const credential = await signInWithReply(state => `state=${state}&id_token=token`);

  expect(credential).toEqual({ provider: 'google', idToken: 'token' });
});

test('an ID token for another state is rejected', async () => {
  await expect(signInWithReply(() => 'state=other&id_token=token')).rejects.toThrow('state');
});

test('denying consent cancels the sign-in', async () => {
  expect(await signInWithReply(state => `state=${state}&error=access_denied`)).toBeNull();
});

test('closing the window cancels the sign-in', async () => {
  expect(await signInWithReply(() => '', { closed: true })).toBeNull();
});
