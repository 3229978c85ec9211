import { jwtDecode } from 'jwt-decode';

import type { RefreshCredential, Session } from '../api/generated';
import type { KeyValueStorage } from '../store/coreServices';

const STORAGE_KEY = 'session';
const EXPIRY_MARGIN_MS = 30_000;

interface AccessToken {
  value: string;
  expiresAtMs: number;
}

interface StoredTokens {
  credential: RefreshCredential;
  accessToken?: AccessToken;
}

/**
 * Holds the session's tokens outside the Redux state. The phone passes the keychain as `storage`.
 * With `useCookie`, the refresh token is an HttpOnly cookie, the access token stays in memory, and
 * `storage` receives the CSRF token only.
 */
export class TokenStore {
  /** The refresh in progress, which concurrent requests share. */
  pendingRefresh: Promise<string | null> | null = null;
  /** Changes with each write, so that a refresh can tell that its session was replaced. */
  revision = 0;
  readonly useCookie: boolean;
  private readonly storage: KeyValueStorage;
  /** Undefined until it is read from `storage`. */
  private accessToken: AccessToken | null | undefined;

  constructor(storage: KeyValueStorage, { useCookie = false } = {}) {
    this.storage = storage;
    this.useCookie = useCookie;
  }

  /** Null when there is none, or it is about to expire. */
  async readAccessToken(): Promise<string | null> {
    if (this.accessToken === undefined) {
      const stored = await this.readStoredTokens();
      this.accessToken ??= stored?.accessToken ?? null;
    }
    const token = this.accessToken;
    return token && Date.now() < token.expiresAtMs - EXPIRY_MARGIN_MS ? token.value : null;
  }

  async readCredential(): Promise<RefreshCredential | null> {
    return (await this.readStoredTokens())?.credential ?? null;
  }

  async save({ accessToken: value, refreshToken, csrfToken }: Session): Promise<void> {
    // Only the lifetime is taken from the token, because the device's clock can be wrong.
    const { exp = 0, iat = 0 } = jwtDecode(value);
    this.accessToken = { value, expiresAtMs: Date.now() + (exp - iat) * 1000 };
    this.revision += 1;
    const stored: StoredTokens = refreshToken
      ? { credential: { refreshToken }, accessToken: this.accessToken }
      : { credential: { csrfToken: csrfToken ?? undefined } };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(stored));
  }

  async clear(): Promise<void> {
    this.accessToken = null;
    this.revision += 1;
    await this.storage.removeItem(STORAGE_KEY);
  }

  /** An entry that is corrupt, or that the keychain cannot decrypt, counts as absent. */
  private async readStoredTokens(): Promise<StoredTokens | null> {
    try {
      return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? 'null');
    } catch {
      return null;
    }
  }
}
