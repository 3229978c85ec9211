import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '../../design/mapColors';
import { interpolateByZoom, matchKinds } from '../expressions';
import { selectTileLayer } from './streetSource';

/** From bottom to top. */
const LAND_KINDS = ['meadow', 'builtUp', 'industrial', 'heath', 'park', 'wood'] as const;

const WATERWAY_WIDTHS = {
  stream: { 12: 0.5, 14: 1, 18: 5 },
  river: { 8: 0.7, 12: 1.6, 14: 3, 18: 14 },
};

export function buildAreaLayers(colors: MapColors): LayerSpecification[] {
  return [
    ...LAND_KINDS.map((kind): LayerSpecification => ({
      id: `land-${kind}`,
      type: 'fill',
      ...selectTileLayer('land'),
      filter: matchKinds(kind),
      paint: {
        // Meadows enter the tiles at zoom 13, and would otherwise recolor the countryside at once.
        'fill-color':
          kind === 'meadow'
            ? interpolateByZoom({ 13: colors.land, 14: colors.meadow })
            : colors[kind],
      },
    })),
    ...Object.entries(WATERWAY_WIDTHS).map(([kind, widths]): LayerSpecification => ({
      id: `waterway-${kind}`,
      type: 'line',
      ...selectTileLayer('waterway'),
      filter: matchKinds(kind),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom(widths, 1.4) },
    })),
    {
      id: 'water',
      type: 'fill',
      ...selectTileLayer('water'),
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectTileLayer('building'),
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': interpolateByZoom({
          15: colors.building,
          16: colors.buildingOutline,
        }),
        'fill-opacity': interpolateByZoom({ 14: 0.35, 15: 1 }),
      },
    },
  ];
}
