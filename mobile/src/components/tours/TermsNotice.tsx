import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '../account/LegalLinks';
import { Notice } from '../common/Notice';

export function TermsNotice() {
  const { t } = useTranslation();
  return (
    <View>
      <Notice tone="info" icon="handshake-outline" message={t('tours.publication.terms')} />
      <LegalLinks />
    </View>
  );
}
