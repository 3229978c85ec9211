import type { SocialLogin } from '../src/platform/socialLogin';

export function createFakeSocialLogin(): SocialLogin {
  return {
    listProviders: config => (['apple', 'google'] as const).filter(provider => config[provider]),
    requestCredential: async provider => ({ provider, idToken: `${provider}-id-token` }),
  };
}
