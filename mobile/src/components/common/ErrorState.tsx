import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  onRetry(): void;
  isRetrying?: boolean;
}

/** Replaces content that failed to load. `children` are further buttons. */
export function ErrorState({ error, onRetry, isRetrying, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'common.errorTitle' : 'common.offlineTitle')}
      message={getErrorText(t, error)}
    >
      <Button label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
