import { useNavigation } from '@react-navigation/native';
import type { useTour } from '@spokeway/core/tours/useTour';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';

/** Replaces a tour that is gone or failed to load. */
export function TourFailure({ query }: { query: ReturnType<typeof useTour> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!query.isGone) {
    return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return (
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
  );
}
