import { getErrorCode, NETWORK_ERROR_CODE } from '@spokeway/core/api/apiError';
import type { LiveQuery } from '@spokeway/core/departures/liveQueries';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';

type DeparturesFailureProps = Pick<LiveQuery<unknown>, 'error' | 'isFetching' | 'refetch'>;

/** Replaces departures that have never loaded. */
export function DeparturesFailure({ error, isFetching, refetch }: DeparturesFailureProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const code = getErrorCode(error);

  if (code === 'departures_not_configured') {
    return (
      <EmptyState
        icon="timetable"
        title={t('departures.notOfferedTitle')}
        message={t('errors.departures_not_configured')}
      />
    );
  }
  if (code !== 'departures_unavailable' && code !== NETWORK_ERROR_CODE) {
    return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('departures.unavailable')}
      message={t(isOnline ? 'departures.unavailableMessage' : 'departures.offlineMessage')}
    >
      <Button variant="tonal" label={t('common.retry')} isLoading={isFetching} onPress={refetch} />
    </EmptyState>
  );
}
