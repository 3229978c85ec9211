import type { CityMap } from '../api/generated';
import type { MapStyle } from './mapViewProps';

export const MAP_STYLES: MapStyle[] = ['street', 'aerial', 'city'];

export interface MapStyleSources {
  mapboxAccessToken: string | null;
  cityMap: CityMap | null | undefined;
}

/** Which base layers the operator has configured. A map draws "street" in place of the others. */
export function getConfiguredMapStyles(sources: MapStyleSources): Record<MapStyle, boolean> {
  return {
    street: true,
    aerial: Boolean(sources.mapboxAccessToken),
    city: Boolean(sources.cityMap),
  };
}
