import { useNavigation } from '@react-navigation/native';
import { selectCachedUser } from '@spokeway/core/account/accountSlice';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../common/Notice';

/** The header of a list of the server's tours. While offline, it leads to the saved ones. */
export function OfflineToursNotice({ hasItems }: { hasItems: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUser = useAppSelector(selectCachedUser) !== null;
  const action = { label: t('tours.mine.title'), onPress: () => navigation.navigate('MyTours') };

  // Without items, the list's own error state says that the device is offline.
  if (useIsOnline() || !(hasItems || hasUser)) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      message={t(hasUser ? 'common.offlineTitle' : 'common.offlineNotice')}
      action={hasUser ? action : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
