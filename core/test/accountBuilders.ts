import { startSession } from '../src/account/session';
import type { Session, User } from '../src/api/generated';
import type { AppStore } from '../src/store/createStore';

export const ACCESS_TOKEN_LIFETIME_S = 900;

let tokenCount = 0;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    displayName: 'Alex',
    email: 'alex@example.com',
    socialProvider: null,
    role: 'rider',
    defaultMapStyle: 'street',
    createdAt: '2026-05-01T10:00:00Z',
    termsAcceptedAt: null,
    deletionRequestedAt: null,
    ...overrides,
  };
}

/** Each call returns different tokens. */
export function buildSession(userOverrides: Partial<User> = {}): Session {
  tokenCount += 1;
  const claims = btoa(JSON.stringify({ iat: 0, exp: ACCESS_TOKEN_LIFETIME_S }));
  return {
    accessToken: `header.${claims}.signature-${tokenCount}`,
    refreshToken: `refresh-token-${tokenCount}`,
    csrfToken: null,
    user: buildUser(userOverrides),
  };
}

export function buildErrorReply(status: number, code: string, details = {}) {
  return { status, data: { code, message: code, ...details } };
}

export async function signInTestUser(store: AppStore, userOverrides: Partial<User> = {}) {
  const session = buildSession(userOverrides);
  await store.dispatch(startSession(session));
  return session;
}
