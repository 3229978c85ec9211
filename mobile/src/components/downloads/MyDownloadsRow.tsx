import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';

export function MyDownloadsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('downloads.title')}
      subtitle={t('downloads.profileHint')}
      onPress={() => navigation.navigate('MyDownloads')}
    />
  );
}
