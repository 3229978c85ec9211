import { useTourMapContent } from '@spokeway/core/tours/useTourMapContent';
import type { Route } from '@spokeway/core/api/generated';
import { type Coordinates } from '@spokeway/core/geometry/position';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';

interface TourMapProps
  extends
    Pick<MapViewProps, 'ref' | 'insets' | 'isInteractive'>,
    Partial<Pick<MapViewProps, 'mapStyle'>> {
  route: Route;
  /** The line that `route` was cut from. It is drawn muted, and the camera fits it. */
  wholeLine?: Coordinates;
}

/** A map that fills its parent and fits `route`. */
export function TourMap({ route, wholeLine, mapStyle, ...mapProps }: TourMapProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const defaultMapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const { bounds, content } = useTourMapContent(route, wholeLine);

  // The key fits the camera again when an edit has changed the line's extent.
  return (
    <MapView
      key={JSON.stringify(bounds)}
      accessibilityLabel={t('tours.detail.map')}
      mapStyle={mapStyle ?? defaultMapStyle}
      colorScheme={colorScheme}
      initialBounds={bounds}
      content={content}
      {...mapProps}
    />
  );
}
