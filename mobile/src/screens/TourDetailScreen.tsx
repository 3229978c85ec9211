import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTour } from '@spokeway/core/tours/useTour';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingTopBar } from '../components/common/FloatingTopBar';
import { FavoriteButton } from '../components/tours/FavoriteButton';
import { TourActionBar } from '../components/tours/TourActionBar';
import { TourDetailBody } from '../components/tours/TourDetailBody';
import { TourFailure } from '../components/tours/TourFailure';
import { TourMenuButton } from '../components/tours/TourMenuButton';
import type { RootStackParamList } from '../navigation/paramLists';

export function TourDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TourDetail'>) {
  const query = useTour(route.params.tourId);
  const { tour, isGone, error } = query;
  const [isMapHidden, setIsMapHidden] = useState(false);

  return (
    <View style={styles.screen}>
      {!tour && (isGone || error) ? (
        <TourFailure query={query} />
      ) : (
        <TourDetailBody tour={tour} onMapHiddenChange={setIsMapHidden} />
      )}
      <FloatingTopBar title={isMapHidden ? tour?.title : undefined}>
        {tour && <FavoriteButton tour={tour} variant="floating" />}
        {tour && <TourMenuButton tour={tour} />}
      </FloatingTopBar>
      {tour && <TourActionBar tour={tour} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
