import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useTour } from '@spokeway/core/tours/useTour';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingTopBar, TOP_BAR_HEIGHT } from '../components/common/FloatingTopBar';
import { Skeleton } from '../components/common/Skeleton';
import { MapStyleButton } from '../components/planner/MapStyleButton';
import { ElevationChart } from '../components/route/ElevationChart';
import { RouteFigures } from '../components/route/RouteFigures';
import { TourActionBar } from '../components/tours/TourActionBar';
import { TourFailure } from '../components/tours/TourFailure';
import { TourMap } from '../components/tours/TourMap';
import type { RootStackParamList } from '../navigation/paramLists';

/** A tour on a map that the user can pan and zoom. */
export function TourMapScreen({ route }: NativeStackScreenProps<RootStackParamList, 'TourMap'>) {
  const query = useTour(route.params.tourId);
  const { tour, isGone, error } = query;
  const mapRef = useRef<MapViewHandle>(null);
  const highlightDistance = useRouteHighlight(mapRef, tour?.geometry.coordinates);
  const [mapStyle, setMapStyle] = useMapStyleState();
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const insets = useMemo(() => ({ top, right: 0, bottom: 0, left: 0 }), [top]);

  return (
    <View style={styles.fill}>
      {!tour &&
        (isGone || error ? (
          <TourFailure query={query} />
        ) : (
          <Skeleton height="100%" borderRadius={0} />
        ))}
      {tour && (
        <>
          <View style={styles.fill}>
            <TourMap ref={mapRef} route={tour} mapStyle={mapStyle} insets={insets} />
          </View>
          <View style={styles.profile}>
            <RouteFigures route={tour} />
            <ElevationChart elevation={tour.elevation} onScrub={highlightDistance} />
          </View>
          <TourActionBar tour={tour} />
        </>
      )}
      <FloatingTopBar>
        {tour && <MapStyleButton mapStyle={mapStyle} onChange={setMapStyle} />}
      </FloatingTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  profile: {
    gap: SPACING.lg + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
