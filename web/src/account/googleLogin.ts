import type { SocialCredential } from '@spokeway/core/account/accountActions';

const AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const POLL_INTERVAL_MS = 200;

/** OpenID Connect's implicit flow in a window, which needs no script from Google on the page. */
export async function requestGoogleCredential(
  clientId: string,
  redirectUri: string,
): Promise<SocialCredential | null> {
  const state = crypto.randomUUID();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    nonce: crypto.randomUUID(),
    state,
  });
  const popup = window.open(`${AUTHORIZATION_URL}?${query}`, '_blank', 'width=500,height=640');
  if (!popup) {
    throw new Error('The browser blocked the sign-in window');
  }
  const reply = await waitForRedirect(popup, redirectUri);
  if (!reply || reply.get('error') === 'access_denied') {
    return null;
  }
  const idToken = reply.get('id_token');
  if (!idToken || reply.get('state') !== state) {
    throw new Error(`Google returned no id_token for this state (error=${reply.get('error')})`);
  }
  return { provider: 'google', idToken };
}

/** Resolves to the parameters in the redirect's fragment, or to null if the user closes `popup`. */
async function waitForRedirect(popup: Window, redirectUri: string) {
  while (!popup.closed) {
    const url = readUrl(popup);
    if (url?.startsWith(redirectUri)) {
      popup.close();
      return new URLSearchParams(new URL(url).hash.slice(1));
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

/** Null while the window shows another origin. */
function readUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}
