import type { Place } from '@spokeway/core/api/generated';
import type { BoundingBox } from '@spokeway/core/geometry/position';
import type { MapContent, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { getPlaceName } from '@spokeway/core/places/placeTexts';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PlaceMapPreviewProps {
  place: Place;
  content: MapContent;
  bounds: BoundingBox;
}

/** A map that ignores gestures, so that the screen scrolls over it. */
export function PlaceMapPreview({ place, content, bounds }: PlaceMapPreviewProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const mapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const mapRef = useRef<MapViewHandle>(null);

  useEffect(() => mapRef.current?.fitBounds(bounds), [bounds]);

  return (
    <View style={styles.map}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('places.mapOfPlace', { name: getPlaceName(t, place) })}
        mapStyle={mapStyle}
        colorScheme={colorScheme}
        initialBounds={bounds}
        insets={NO_INSETS}
        content={content}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 190 } });
