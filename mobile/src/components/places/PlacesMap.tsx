import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { BoundingBox, Position } from '@spokeway/core/geometry/position';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import type { PlaceFilter } from '@spokeway/core/places/placeFilter';
import type { PlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import { usePlacesMapContent } from '@spokeway/core/places/usePlacesMapContent';
import { getInitialBounds } from '@spokeway/core/places/placesCamera';
import { useEffect, useMemo, useState } from 'react';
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
import { usePlacesCamera } from '@spokeway/core/places/usePlacesCamera';

interface PlacesMapProps {
  filter: PlaceFilter;
  search: PlaceSearch;
  position: Position | null;
}

export function PlacesMap(props: PlacesMapProps) {
  const { data: region, error, isFetching, refetch } = useGetRegionQuery();

  if (!region) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <Skeleton height="100%" borderRadius={0} />
    );
  }
  return (
    <LoadedMap {...props} defaultBounds={getInitialBounds(region.boundingBox, props.position)} />
  );
}

function LoadedMap(props: PlacesMapProps & { defaultBounds: BoundingBox }) {
  const { filter, search, position, defaultBounds } = props;
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const { mapRef, resultBounds, showRider } = usePlacesCamera(search, position);
  const [mapStyle, setMapStyle] = useMapStyleState();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const { places, error, refetch } = usePlacesMapContent(filter, search);
  const selection = places?.find(place => place.id === selectedId);
  const bottom = selection ? cardHeight : 0;
  const content = useMemo(() => ({ places, selection }), [places, selection]);
  const insets = useMemo(() => ({ top: 0, right: 0, bottom, left: 0 }), [bottom]);

  // Keeps the selected marker clear of its card.
  useEffect(() => {
    if (selection && bottom > 0) {
      mapRef.current?.moveCamera({ center: selection });
    }
  }, [bottom, mapRef, selection]);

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
