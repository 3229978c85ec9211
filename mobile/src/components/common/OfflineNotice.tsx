import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/** Renders nothing while the device is online. */
export function OfflineNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return <Notice icon="cloud-off-outline" message={t('common.offlineNotice')} style={style} />;
}
