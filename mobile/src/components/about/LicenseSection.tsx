import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProfileSection } from '../account/ProfileSection';
import { ListRow } from '../common/ListRow';

export function LicenseSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileSection title={t('about.licenses')}>
      <ListRow
        icon="code-tags"
        title={t('about.libraries')}
        subtitle={t('about.librariesHint')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ProfileSection>
  );
}
