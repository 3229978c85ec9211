import type { Position } from '@spokeway/core/geometry/position';
import type { MapFeatureRef, MapViewProps } from '@spokeway/core/map/mapViewProps';
import type { MapLibreMap } from 'maplibre-gl';

/** What a mouse and a keyboard add to the map of the phone. */
export interface WebMapViewProps extends MapViewProps {
  /** Receives the MapLibre instance, for example to add a popup. */
  onMapCreated?(map: MapLibreMap): void;
  /** A right click, or Enter on the focused map, which means its center. */
  onContextMenu?(position: Position, feature: MapFeatureRef | null): void;
  /** The route line is draggable when this is set. */
  onRouteDrag?(from: Position, to: Position): void;
  /** Keeps the drawn image readable for the browser's print rendering. Read once. */
  isPrintable?: boolean;
}
