import { useSocialSignIn } from '@spokeway/core/account/socialLogin';
import { useTranslation } from 'react-i18next';

import { useServices } from '../app/services';
import { Stack } from '../components/common/Stack';
import { useBanner } from '../hooks/useBanner';
import { AppleButton } from './AppleButton';
import { GoogleButton } from './GoogleButton';
import styles from './SocialLoginButtons.module.css';

const PROVIDER_BUTTONS = { apple: AppleButton, google: GoogleButton };

/** Renders nothing unless a provider is available. */
export function SocialLoginButtons() {
  const { t } = useTranslation();
  const { socialLogin } = useServices();
  const { providers, pendingProvider, signIn } = useSocialSignIn(socialLogin, useBanner());

  if (providers.length === 0) {
    return null;
  }
  return (
    <Stack gap="md">
      <p className={styles.separator}>{t('account.or')}</p>
      {providers.map(provider => {
        const ProviderButton = PROVIDER_BUTTONS[provider];
        return (
          <ProviderButton
            key={provider}
            isLoading={pendingProvider === provider}
            disabled={pendingProvider !== null && pendingProvider !== provider}
            onClick={() => signIn(provider)}
          >
            {t('account.continueWith', { provider: t(`account.providers.${provider}`) })}
          </ProviderButton>
        );
      })}
    </Stack>
  );
}
