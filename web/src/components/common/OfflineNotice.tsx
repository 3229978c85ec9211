import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/** For content that was loaded before the connection was lost. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return !useIsOnline() && <Notice icon={mdiCloudOffOutline}>{t('common.offlineNotice')}</Notice>;
}
