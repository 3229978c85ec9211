import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';

export function MyToursRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bike"
      title={t('tours.mine.title')}
      subtitle={t('tours.mine.subtitle')}
      onPress={() => navigation.navigate('MyTours')}
    />
  );
}

export function BlockedUsersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-cancel-outline"
      title={t('tours.moderation.blockedRiders')}
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
