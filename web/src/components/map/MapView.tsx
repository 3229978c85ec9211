import type { MapInsets, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useAppSelector } from '@spokeway/core/store/hooks';

import { BUILD_SETTINGS, useServices } from '../../app/services';
import { useColorScheme } from '../../hooks/useColorScheme';
import { createMapView } from '../../map/createMapView';
import type { WebMapViewProps } from '../../map/webMapViewProps';
import { MapErrorBoundary } from './MapErrorBoundary';

const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const BaseMapView = createMapView(BUILD_SETTINGS);

type DefaultedProp = 'mapStyle' | 'colorScheme' | 'insets';
type Props = Omit<WebMapViewProps, DefaultedProp> & Partial<Pick<MapViewProps, DefaultedProp>>;

/** Fills its positioned parent, in the user's default map style and color scheme. */
export function MapView({ onMapCreated, ...props }: Props) {
  const services = useServices();
  const mapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const colorScheme = useColorScheme();

  return (
    <MapErrorBoundary>
      <BaseMapView
        {...{ mapStyle, colorScheme, insets: NO_INSETS, ...props }}
        onMapCreated={map => {
          services.onMapCreated?.(map);
          onMapCreated?.(map);
        }}
      />
    </MapErrorBoundary>
  );
}
