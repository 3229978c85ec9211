import type { SocialCredential, SocialProvider } from '@spokeway/core/account/accountActions';
import type { ClientConfig } from '@spokeway/core/api/generated';

export interface SocialLogin {
  /** The providers that the server has configured and that this device supports. */
  listProviders(config: ClientConfig): SocialProvider[];
  /** Shows the provider's dialog. Resolves to null when the user cancels it. */
  requestCredential(
    provider: SocialProvider,
    config: ClientConfig,
  ): Promise<SocialCredential | null>;
}
