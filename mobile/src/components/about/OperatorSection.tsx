import type { ClientConfig } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { ProfileSection } from '../account/ProfileSection';
import { LinkRow } from './LinkRow';

/** Whichever of its contact, terms and privacy policy the operator has configured. */
export function OperatorSection({ config }: { config: ClientConfig }) {
  const { t } = useTranslation();
  const { contactEmail, termsUrl, privacyUrl } = config;

  if (!contactEmail && !termsUrl && !privacyUrl) {
    return null;
  }
  return (
    <ProfileSection title={t('about.operator')}>
      {!!contactEmail && (
        <LinkRow
          icon="email-outline"
          title={t('about.contact')}
          subtitle={contactEmail}
          url={`mailto:${contactEmail}`}
        />
      )}
      {!!termsUrl && (
        <LinkRow icon="file-document-outline" title={t('account.terms')} url={termsUrl} />
      )}
      {!!privacyUrl && (
        <LinkRow icon="shield-lock-outline" title={t('account.privacy')} url={privacyUrl} />
      )}
    </ProfileSection>
  );
}
