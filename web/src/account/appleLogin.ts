import type { SocialCredential } from '@spokeway/core/account/accountActions';

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLATION_ERRORS = ['popup_closed_by_user', 'user_cancelled_authorize'];

/** The part of Sign in with Apple JS that this file uses. */
declare const AppleID: {
  auth: {
    init(config: Record<string, string | boolean>): void;
    signIn(): Promise<{
      authorization: { code: string; id_token: string };
      user?: { name?: { firstName: string } };
    }>;
  };
};

export async function requestAppleCredential(
  clientId: string,
  redirectUri: string,
): Promise<SocialCredential | null> {
  if (typeof AppleID === 'undefined') {
    await loadScript();
  }
  // The server compares the token's nonce with the SHA-256 of the one that it receives.
  const nonce = crypto.randomUUID();
  const config = { clientId, redirectURI: redirectUri, scope: 'name email', usePopup: true };
  AppleID.auth.init({ ...config, nonce: await computeSha256(nonce) });
  try {
    const { authorization, user } = await AppleID.auth.signIn();
    return {
      provider: 'apple',
      idToken: authorization.id_token,
      nonce,
      authorizationCode: authorization.code,
      redirectUri,
      displayName: user?.name?.firstName,
    };
  } catch (error) {
    if (CANCELLATION_ERRORS.includes((error as { error: string }).error)) {
      return null;
    }
    throw error;
  }
}

function loadScript(): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), { src: SCRIPT_URL, onload, onerror }),
    ),
  );
}

async function computeSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}
