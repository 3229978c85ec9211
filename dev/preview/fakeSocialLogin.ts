import type { SocialLogin } from '@spokeway/core/account/socialLogin';

/** Asks for an address in place of the provider's dialog. The dev server signs the ID token. */
export const fakeSocialLogin: SocialLogin = {
  listProviders: config => (['apple', 'google'] as const).filter(provider => config[provider]),

  async requestCredential(provider) {
    const email = window.prompt(`Fake ${provider} account`, 'sam@example.com');
    if (!email) {
      return null;
    }
    const response = await fetch(`${import.meta.env.API_URL}/dev/social/credential`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email, name: 'Sam' }),
    });
    return response.json();
  },
};
