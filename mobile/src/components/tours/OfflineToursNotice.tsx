import { useNavigation } from '@react-navigation/native';
import { selectCachedUser } from '@spokeway/core/account/accountSlice';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Undefined without a user, who could have saved tours. */
function useMyToursAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUser = useAppSelector(selectCachedUser) !== null;
  return hasUser
    ? { label: t('tours.mine.title'), onPress: () => navigation.navigate('MyTours') }
    : undefined;
}

/** The header of a loaded list of the server's tours. While offline, it leads to the saved ones. */
export function OfflineToursNotice() {
  const { t } = useTranslation();
  const action = useMyToursAction();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      message={t('common.offlineNotice')}
      action={action}
      style={styles.notice}
    />
  );
}

/** Leads to the saved tours from a list that failed to load. */
export function MyToursButton() {
  const action = useMyToursAction();
  return action && <Button variant="tonal" {...action} />;
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
