import { useGetClientConfigQuery } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { Row } from '../components/common/Stack';
import { Text } from '../components/common/Text';

/** Links to whichever of its terms, privacy policy and contact the operator has configured. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { data: config } = useGetClientConfigQuery();
  const links = [
    { label: t('account.terms'), url: config?.termsUrl },
    { label: t('account.privacy'), url: config?.privacyUrl },
    { label: t('web.contact'), url: config?.contactEmail && `mailto:${config.contactEmail}` },
  ].filter(link => link.url);

  if (links.length === 0) {
    return null;
  }
  return (
    <Row gap="lg" justify="center">
      {links.map(({ label, url }) => (
        <Text key={label} size="label">
          <a href={url!} target="_blank" rel="noreferrer">
            {label}
          </a>
        </Text>
      ))}
    </Row>
  );
}
