import { mdiHandshakeOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../about/LegalLinks';
import { Notice } from '../common/Notice';
import { Stack } from '../common/Stack';

export function TermsNotice() {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Notice tone="info" icon={mdiHandshakeOutline}>
        {t('tours.publication.terms')}
      </Notice>
      <LegalLinks />
    </Stack>
  );
}
