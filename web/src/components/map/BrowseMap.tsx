import { mdiFitToScreenOutline } from '@mdi/js';
import type { MapViewHandle, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import type { MapLibreMap } from 'maplibre-gl';
import { type ReactNode, type RefObject, useState } from 'react';

import { IconButton } from '../common/IconButton';
import { MapControls } from './MapControls';
import { MapView } from './MapView';

/** The column of buttons covers the right edge. */
const INSETS = { top: 0, right: 44, bottom: 0, left: 0 };

interface BrowseMapProps extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'initialBounds' | 'content' | 'onPress'
> {
  mapRef: RefObject<MapViewHandle | null>;
  /** When set, a button with this label returns the camera to `initialBounds`. */
  fitLabel?: string;
  renderPopup?(map: MapLibreMap): ReactNode;
}

/** A map that the user can move and restyle, but not edit. */
export function BrowseMap({ mapRef, fitLabel, renderPopup, ...mapProps }: BrowseMapProps) {
  const [mapStyle, setMapStyle] = useMapStyleState();
  const [map, setMap] = useState<MapLibreMap | null>(null);

  return (
    <>
      <MapView
        ref={mapRef}
        mapStyle={mapStyle}
        insets={INSETS}
        onMapCreated={setMap}
        {...mapProps}
      />
      <MapControls map={map} mapStyle={mapStyle} onMapStyleChange={setMapStyle}>
        {fitLabel && (
          <IconButton
            variant="floating"
            icon={mdiFitToScreenOutline}
            label={fitLabel}
            onClick={() => mapRef.current?.fitBounds(mapProps.initialBounds)}
          />
        )}
      </MapControls>
      {map && renderPopup?.(map)}
    </>
  );
}
