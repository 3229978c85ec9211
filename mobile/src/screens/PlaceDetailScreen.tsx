import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { useGetPlaceQuery } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { PlaceDetailBody, PlaceDetailSkeleton } from '../components/places/PlaceDetailBody';
import { TourTopBar } from '../components/tours/TourTopBar';
import type { RootStackParamList } from '../navigation/paramLists';

type PlaceDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'PlaceDetail'>;

export function PlaceDetailScreen({ route }: PlaceDetailScreenProps) {
  const { t } = useTranslation();
  const { currentData: place, error, isFetching, refetch } = useGetPlaceQuery(route.params.placeId);
  const isRemoved = getErrorCode(error) === 'place_not_found';

  if (place && !isRemoved) {
    return <PlaceDetailBody key={place.id} place={place} />;
  }
  return (
    <View style={styles.screen}>
      {isRemoved && (
        <EmptyState icon="map-marker-off-outline" title={t('errors.place_not_found')} />
      )}
      {error && !isRemoved && (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!error && <PlaceDetailSkeleton />}
      <TourTopBar />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
