import { useState } from 'react';

import { type ClientConfig, useGetClientConfigQuery } from '../api/generated';
import type { Banners } from '../hooks/banner';
import { useAppDispatch } from '../store/hooks';
import { signInWithProvider, type SocialCredential, type SocialProvider } from './accountActions';

export interface SocialLogin {
  /** The providers that the server has configured and that this device supports. */
  listProviders(config: ClientConfig): SocialProvider[];
  /** Shows the provider's dialog. Resolves to null when the user cancels it. */
  requestCredential(
    provider: SocialProvider,
    config: ClientConfig,
  ): Promise<SocialCredential | null>;
}

export function useSocialSignIn(socialLogin: SocialLogin, { showErrorBanner }: Banners) {
  const dispatch = useAppDispatch();
  const { data: config } = useGetClientConfigQuery();
  const [pendingProvider, setPendingProvider] = useState<SocialProvider | null>(null);

  async function signIn(provider: SocialProvider) {
    setPendingProvider(provider);
    try {
      const credential = config && (await socialLogin.requestCredential(provider, config));
      if (credential) {
        await dispatch(signInWithProvider(credential));
      }
    } catch (error) {
      showErrorBanner(error);
    }
    setPendingProvider(null);
  }

  return { providers: config ? socialLogin.listProviders(config) : [], pendingProvider, signIn };
}
