import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { useGetPlaceQuery } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { FloatingTopBar } from '../components/common/FloatingTopBar';
import { FullScreenState } from '../components/common/FullScreenState';
import { PlaceDetailBody, PlaceDetailSkeleton } from '../components/places/PlaceDetailBody';
import type { RootStackParamList } from '../navigation/paramLists';

type PlaceDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'PlaceDetail'>;

export function PlaceDetailScreen({ navigation, route }: PlaceDetailScreenProps) {
  const { t } = useTranslation();
  const { currentData: place, error, isFetching, refetch } = useGetPlaceQuery(route.params.placeId);
  const isRemoved = getErrorCode(error) === 'place_not_found';

  if (place && !isRemoved) {
    return <PlaceDetailBody key={place.id} place={place} />;
  }
  return (
    <View style={styles.screen}>
      {error ? (
        <FullScreenState>
          {isRemoved ? (
            <EmptyState icon="map-marker-off-outline" title={t('errors.place_not_found')}>
              <Button
                label={t('places.resetFilters')}
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'Places', params: {} }, { pop: true })
                }
              />
            </EmptyState>
          ) : (
            <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
          )}
        </FullScreenState>
      ) : (
        <PlaceDetailSkeleton />
      )}
      <FloatingTopBar />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
