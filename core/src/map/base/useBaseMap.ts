import type {
  RasterSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';

import { useGetRegionQuery } from '../../api/generated';
import { getConfiguredMapStyles } from '../mapStyles';
import type { MapSettings, MapViewProps } from '../mapViewProps';
import { buildAerialStyle, buildCityStyle, buildStreetStyle } from './baseStyle';

export interface MapCredit {
  text: string;
  url?: string;
}

export interface BaseMap {
  style: StyleSpecification;
  credits: MapCredit[];
}

export const OSM_CREDIT = {
  text: '© OpenStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
};
export const MAPBOX_CREDIT = { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps' };
export const IMAGERY_CREDIT = { text: '© Maxar', url: 'https://www.maxar.com' };

/** `aerialSource` differs by platform and must be referentially stable. */
export function useBaseMap(
  { apiUrl, mapboxAccessToken }: MapSettings,
  { mapStyle, colorScheme }: Pick<MapViewProps, 'mapStyle' | 'colorScheme'>,
  aerialSource: RasterSourceSpecification,
): BaseMap {
  const cityMap = useGetRegionQuery(undefined, { skip: mapStyle !== 'city' }).data?.cityMap;

  return useMemo(() => {
    if (mapStyle === 'aerial' && getConfiguredMapStyles({ mapboxAccessToken, cityMap }).aerial) {
      const style = buildAerialStyle(apiUrl, colorScheme, aerialSource);
      return { style, credits: [MAPBOX_CREDIT, IMAGERY_CREDIT, OSM_CREDIT] };
    }
    if (mapStyle === 'city' && cityMap) {
      const style = buildCityStyle(apiUrl, colorScheme, cityMap);
      const osmCredits = cityMap.attribution.includes('OpenStreetMap') ? [] : [OSM_CREDIT];
      return { style, credits: [{ text: cityMap.attribution }, ...osmCredits] };
    }
    return { style: buildStreetStyle(apiUrl, colorScheme), credits: [OSM_CREDIT] };
  }, [aerialSource, apiUrl, cityMap, colorScheme, mapStyle, mapboxAccessToken]);
}
