import { useTranslation } from 'react-i18next';

import { Icon } from '../../mobile/src/components/common/Icon';
import type { SocialLoginButtonProps } from '../../mobile/src/platform/platform';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** Resembles the button that the provider's SDK draws on a phone. */
export function FakeSocialLoginButton({ provider, colorScheme, onPress }: SocialLoginButtonProps) {
  const name = PROVIDER_NAMES[provider];
  const isGerman = useTranslation().i18n.language === 'de';
  return (
    <button className={`social-login ${provider} ${colorScheme}`} onClick={onPress}>
      <span className="logo">
        <Icon name={provider} size={20} style={{ color: 'inherit' }} />
      </span>
      {isGerman ? `Mit ${name} anmelden` : `Sign in with ${name}`}
    </button>
  );
}
