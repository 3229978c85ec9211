import type { SocialLogin } from '@spokeway/core/account/socialLogin';

export function createFakeSocialLogin(): SocialLogin {
  return {
    listProviders: config => (['apple', 'google'] as const).filter(provider => config[provider]),
    requestCredential: async provider => ({ provider, idToken: `${provider}-id-token` }),
  };
}
