import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';

/** Also shown when a page's code cannot be loaded, offline or after a new release. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <EmptyState
      heading="h1"
      icon={mdiAlertCircleOutline}
      title={t('common.errorTitle')}
      message={t('web.crash.message')}
    >
      <Button onClick={() => location.reload()}>{t('web.crash.reload')}</Button>
    </EmptyState>
  );
}
