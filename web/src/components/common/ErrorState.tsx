import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  isRetrying?: boolean;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={isOnline ? mdiAlertCircleOutline : mdiCloudOffOutline}
      title={t(isOnline ? 'common.errorTitle' : 'common.offlineTitle')}
      message={getErrorText(t, error)}
    >
      <Button isLoading={isRetrying} onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
