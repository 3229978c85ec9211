import type { SocialLogin } from '@spokeway/core/account/socialLogin';

import { requestAppleCredential } from './appleLogin';
import { requestGoogleCredential } from './googleLogin';

/** Register this page of the site as the redirect address with both providers. */
const CALLBACK_PATH = '/sign-in-callback.html';

export const browserSocialLogin: SocialLogin = {
  listProviders: ({ apple, google }) => [
    ...(apple?.servicesId ? (['apple'] as const) : []),
    ...(google ? (['google'] as const) : []),
  ],

  requestCredential(provider, { apple, google }) {
    const redirectUri = location.origin + CALLBACK_PATH;
    return provider === 'apple'
      ? requestAppleCredential(apple!.servicesId!, redirectUri)
      : requestGoogleCredential(google!.webClientId, redirectUri);
  },
};
