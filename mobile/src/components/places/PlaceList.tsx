import type { Place } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { PlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import type { RiderPosition } from '@spokeway/core/places/useRiderPosition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTabListRef } from '../../hooks/useTabListRef';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { OfflineNotice } from '../common/OfflineNotice';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { GetHomeByTrainCard } from '../departures/GetHomeByTrainCard';
import { PlaceRowCard } from './PlaceRowCard';
import { PositionNotice } from './PositionNotice';

interface PlaceListProps {
  search: PlaceSearch;
  rider: RiderPosition;
  offersTrain: boolean;
  /** Undefined while no filter and no search text is set. */
  onReset?(): void;
}

export function PlaceList({ search, rider, offersTrain, onReset }: PlaceListProps) {
  const { t } = useTranslation();

  const listRef = useTabListRef<Place>();
  const emptyState = onReset ? (
    <EmptyState
      icon="map-search-outline"
      title={t('places.noMatchTitle')}
      message={t('places.noMatchMessage')}
    >
      <Button variant="tonal" label={t('places.resetFilters')} onPress={onReset} />
    </EmptyState>
  ) : (
    <EmptyState title={t('places.emptyTitle')} message={t('places.emptyMessage')}>
      <Button label={t('common.retry')} onPress={search.refetch} />
    </EmptyState>
  );
  const isLoadingOrFilled = search.items ? search.items.length > 0 : !search.error;

  return (
    <PagedList
      ref={listRef}
      source={search}
      keyExtractor={place => place.id}
      renderItem={({ item }) => <PlaceRowCard place={item} />}
      ListHeaderComponent={
        isLoadingOrFilled ? <ListHeader rider={rider} offersTrain={offersTrain} /> : null
      }
      emptyState={emptyState}
    />
  );
}

function ListHeader({ rider, offersTrain }: Pick<PlaceListProps, 'rider' | 'offersTrain'>) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <OfflineNotice />
      {offersTrain && <GetHomeByTrainCard />}
      {rider.failure && <PositionNotice failure={rider.failure} />}
      <View style={styles.order}>
        <Text variant="labelStrong" color="textSecondary" style={styles.orderText}>
          {t(rider.position ? 'places.nearestFirst' : 'places.bestFirst')}
        </Text>
        {!rider.position && (
          <Button
            variant="text"
            icon="crosshairs-gps"
            label={t('places.nearMe')}
            isLoading={rider.isLocating}
            onPress={rider.locateRider}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  order: { alignItems: 'center', flexDirection: 'row', minHeight: 36 },
  orderText: { flex: 1 },
});
