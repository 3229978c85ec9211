import { buildSession } from '../../test/accountBuilders';
import { createMemoryStorage } from '../../test/createTestStore';
import { TokenStore } from './tokenStore';

test('both tokens survive a restart', async () => {
  const storage = createMemoryStorage();
  const session = buildSession();
  await new TokenStore(storage).save(session);

  const restarted = new TokenStore(storage);

  expect(await restarted.readAccessToken()).toBe(session.accessToken);
  expect(await restarted.readCredential()).toEqual({ refreshToken: session.refreshToken });
});

test('cookie mode stores the CSRF token only', async () => {
  const storage = createMemoryStorage();
  const session = { ...buildSession(), refreshToken: null, csrfToken: 'csrf' };

  await new TokenStore(storage, { useCookie: true }).save(session);

  expect(await storage.getItem('session')).toBe('{"credential":{"csrfToken":"csrf"}}');
});

test('a corrupt entry counts as no session', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('session', '{"credential":');

  expect(await new TokenStore(storage).readCredential()).toBeNull();
});
