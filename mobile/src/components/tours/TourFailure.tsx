import { useNavigation } from '@react-navigation/native';
import type { useTour } from '@spokeway/core/tours/useTour';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { FullScreenState } from '../common/FullScreenState';

/** Replaces a tour that is gone or failed to load. */
export function TourFailure({ query }: { query: ReturnType<typeof useTour> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FullScreenState>
      {query.isGone ? (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('tours.detail.unavailable')}
          message={t('tours.detail.unavailableMessage')}
        >
          <Button
            label={t('tours.browseTours')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Tours' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
      )}
    </FullScreenState>
  );
}
