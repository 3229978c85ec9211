import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import {
  type BoundingBox,
  getBoundingBox,
  type Position,
  toCoordinate,
} from '@spokeway/core/geometry/position';
import type { MapStyle, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import type { PlaceFilter } from '@spokeway/core/places/placeFilter';
import type { PlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import { usePlacesMapContent } from '@spokeway/core/places/usePlacesMapContent';
import { finishLocating } from '@spokeway/core/places/riderPositionSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapStyleButton } from '../planner/MapStyleButton';
import { MyLocationButton } from '../planner/MyLocationButton';
import { PlaceMapCard } from './PlaceMapCard';

const NEARBY_ZOOM = 14;
/** Half the side of the first view around the rider: about 2 km. */
const NEARBY_MARGIN_DEG = 0.02;

interface PlacesMapProps {
  filter: PlaceFilter;
  search: PlaceSearch;
  position: Position | null;
}

export function PlacesMap(props: PlacesMapProps) {
  const { data: region, error, isFetching, refetch } = useGetRegionQuery();
  const { position } = props;

  if (!region) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <Skeleton height="100%" borderRadius={0} />
    );
  }
  const nearbyBounds = position && {
    west: position.lon - NEARBY_MARGIN_DEG,
    south: position.lat - NEARBY_MARGIN_DEG,
    east: position.lon + NEARBY_MARGIN_DEG,
    north: position.lat + NEARBY_MARGIN_DEG,
  };
  return <LoadedMap {...props} defaultBounds={nearbyBounds ?? region.boundingBox} />;
}

function LoadedMap(props: PlacesMapProps & { defaultBounds: BoundingBox }) {
  const { filter, search, position, defaultBounds } = props;
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const dispatch = useAppDispatch();
  const mapRef = useRef<MapViewHandle>(null);
  const defaultMapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const [mapStyle = defaultMapStyle, setMapStyle] = useState<MapStyle>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const { places, error, refetch } = usePlacesMapContent(filter, search);
  const selection = places?.find(place => place.id === selectedId);
  const bottom = selection ? cardHeight : 0;
  const content = useMemo(() => ({ places, selection }), [places, selection]);
  const insets = useMemo(() => ({ top: 0, right: 0, bottom, left: 0 }), [bottom]);
  const resultBounds = useResultBounds(mapRef, search);

  useEffect(() => {
    const marker = position && { ...position, headingDeg: null };
    mapRef.current?.updateLiveContent({ rider: marker });
  }, [position]);

  function showRider(center: Position) {
    dispatch(finishLocating({ fix: center }));
    mapRef.current?.moveCamera({ center, zoom: NEARBY_ZOOM });
  }

  return (
    <View style={styles.map}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('places.map')}
        mapStyle={mapStyle}
        colorScheme={colorScheme}
        initialBounds={resultBounds ?? defaultBounds}
        insets={insets}
        content={content}
        onPress={(_position, feature) =>
          setSelectedId(feature?.kind === 'place' ? feature.id : null)
        }
      />
      <View style={styles.controls}>
        <View style={styles.notices}>
          {!!error && (
            <Notice
              message={getErrorText(t, error)}
              action={{ label: t('common.retry'), onPress: refetch }}
            />
          )}
          {places?.length === 0 && <Notice tone="info" message={t('places.noMatchTitle')} />}
        </View>
        <View style={styles.buttons}>
          <MapStyleButton mapStyle={mapStyle} onChange={setMapStyle} />
          <MyLocationButton onLocated={showRider} />
        </View>
      </View>
      {selection && (
        <PlaceMapCard
          marker={selection}
          onClose={() => setSelectedId(null)}
          onHeightChange={setCardHeight}
        />
      )}
    </View>
  );
}

/** The box around the results of a text search, which the camera follows. */
function useResultBounds(mapRef: RefObject<MapViewHandle | null>, search: PlaceSearch) {
  const results = search.hasSearchText ? search.items : undefined;
  const bounds = useMemo(
    () => (results?.length ? getBoundingBox(results.map(toCoordinate)) : null),
    [results],
  );
  useEffect(() => {
    if (bounds) {
      mapRef.current?.fitBounds(bounds);
    }
  }, [bounds, mapRef]);
  return bounds;
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: SPACING.xs },
  controls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    left: SPACING.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.md,
    top: SPACING.md,
  },
  notices: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  buttons: { gap: SPACING.sm },
});
