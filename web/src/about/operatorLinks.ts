import type { ClientConfig } from '@spokeway/core/api/generated';
import type { TFunction } from 'i18next';

export interface OperatorLink {
  kind: 'terms' | 'privacy' | 'contact';
  label: string;
  url: string;
}

/** Whichever of its terms, privacy policy and contact the operator has configured. */
export function listOperatorLinks(t: TFunction, config: ClientConfig | undefined): OperatorLink[] {
  const { termsUrl, privacyUrl, contactEmail } = config ?? {};
  const links: OperatorLink[] = [
    { kind: 'terms', label: t('account.terms'), url: termsUrl ?? '' },
    { kind: 'privacy', label: t('account.privacy'), url: privacyUrl ?? '' },
    {
      kind: 'contact',
      label: t('about.contact'),
      url: contactEmail ? `mailto:${contactEmail}` : '',
    },
  ];
  return links.filter(link => link.url !== '');
}
