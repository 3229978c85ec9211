import type {
  LayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { CityMap } from '../../api/generated';
import type { ColorScheme } from '../../design/colors';
import { MAP_COLORS } from '../../design/mapColors';
import { buildAreaLayers } from './areaLayers';
import { buildDetailLabelLayers, buildSettlementLabelLayers } from './labelLayers';
import { buildNetworkLayer, buildRoadLayers } from './roadLayers';
import { STREET_SOURCE_ID } from './streetSource';

/** An invisible layer in every base style. Overlay lines go below it, under the town names. */
export const LINE_ANCHOR_LAYER_ID = 'line-anchor';

const LINE_ANCHOR_LAYER: LayerSpecification = {
  id: LINE_ANCHOR_LAYER_ID,
  type: 'background',
  layout: { visibility: 'none' },
};
const RASTER_LAYER: LayerSpecification = { id: 'raster', type: 'raster', source: 'raster' };

// Clients build these styles themselves, so a style loads, and overlays draw, with no network.

export function buildStreetStyle(apiUrl: string, colorScheme: ColorScheme): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  return buildStyle(apiUrl, colorScheme, getStreetSources(apiUrl), [
    ...buildAreaLayers(colors),
    ...buildRoadLayers(colors),
    buildNetworkLayer(colors),
    ...buildDetailLabelLayers(colors),
    LINE_ANCHOR_LAYER,
    ...buildSettlementLabelLayers(colors),
  ]);
}

export function buildAerialStyle(
  apiUrl: string,
  colorScheme: ColorScheme,
  raster: RasterSourceSpecification,
): StyleSpecification {
  // Imagery is dark in both color schemes: it needs the bright network line and light labels.
  return buildStyle(apiUrl, colorScheme, { ...getStreetSources(apiUrl), raster }, [
    RASTER_LAYER,
    buildNetworkLayer(MAP_COLORS.light),
    LINE_ANCHOR_LAYER,
    ...buildSettlementLabelLayers(MAP_COLORS.dark),
  ]);
}

export function buildCityStyle(
  apiUrl: string,
  colorScheme: ColorScheme,
  cityMap: CityMap,
): StyleSpecification {
  const raster: RasterSourceSpecification = {
    type: 'raster',
    tiles: [cityMap.tileUrl],
    tileSize: cityMap.tileSize,
    minzoom: cityMap.minZoom,
    maxzoom: cityMap.maxZoom,
    attribution: cityMap.attribution,
  };
  return buildStyle(apiUrl, colorScheme, { ...getStreetSources(apiUrl), raster }, [
    { ...RASTER_LAYER, paint: { 'raster-brightness-max': colorScheme === 'dark' ? 0.55 : 1 } },
    buildNetworkLayer(MAP_COLORS[colorScheme]),
    LINE_ANCHOR_LAYER,
  ] as LayerSpecification[]);
}

function getStreetSources(apiUrl: string): StyleSpecification['sources'] {
  return { [STREET_SOURCE_ID]: { type: 'vector', url: `${apiUrl}/map/tiles.json` } };
}

function buildStyle(
  apiUrl: string,
  colorScheme: ColorScheme,
  sources: StyleSpecification['sources'],
  layers: LayerSpecification[],
): StyleSpecification {
  const paint = { 'background-color': MAP_COLORS[colorScheme].land };
  return {
    version: 8,
    glyphs: `${apiUrl}/map/glyphs/{fontstack}/{range}.pbf`,
    sources,
    layers: [{ id: 'background', type: 'background', paint }, ...layers],
  };
}
