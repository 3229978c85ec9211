import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import {
  buildAerialStyle,
  buildCityStyle,
  buildStreetStyle,
  LINE_ANCHOR_LAYER_ID,
} from './base/baseStyle';
import { getConfiguredMapStyles } from './mapStyles';
import { collectFeatures } from './overlay/features';
import { buildOverlayLayers } from './overlay/overlayLayers';

const API_URL = 'https://api.example';
const CITY_MAP = {
  tileUrl: 'https://city.example/{z}/{x}/{y}.png',
  attribution: '© City',
  tileSize: 256,
  minZoom: 8,
  maxZoom: 19,
};

describe.each(['light', 'dark'] as const)('%s', colorScheme => {
  describe.each([
    ['street', buildStreetStyle(API_URL, colorScheme)],
    ['aerial', buildAerialStyle(API_URL, colorScheme, { type: 'raster', url: 'mapbox://a' })],
    ['city', buildCityStyle(API_URL, colorScheme, CITY_MAP)],
  ])('%s style', (_, baseStyle) => {
    test('is valid with the overlays', () => {
      const style: StyleSpecification = JSON.parse(JSON.stringify(baseStyle));
      for (const [source, layers] of buildOverlayLayers(colorScheme)) {
        style.sources[source] = { type: 'geojson', data: collectFeatures([]) };
        style.layers.push(...layers.map(layer => ({ ...layer, source })));
      }

      expect(validateStyleMin(style)).toEqual([]);
    });

    test('has the anchor for overlay lines', () => {
      expect(baseStyle.layers.map(layer => layer.id)).toContain(LINE_ANCHOR_LAYER_ID);
    });
  });
});

test('only the place labels need glyphs from the server', () => {
  const overlaysWithText = buildOverlayLayers('light').filter(([, layers]) =>
    layers.some(layer => 'text-field' in (layer.layout ?? {})),
  );

  expect(overlaysWithText.map(([overlayId]) => overlayId)).toEqual(['placeLabels']);
});

test.each([
  [
    { mapboxAccessToken: null, cityMap: null },
    { street: true, aerial: false, city: false },
  ],
  [
    { mapboxAccessToken: 'pk.a', cityMap: null },
    { street: true, aerial: true, city: false },
  ],
  [
    { mapboxAccessToken: null, cityMap: CITY_MAP },
    { street: true, aerial: false, city: true },
  ],
])('configured map styles for %j', (sources, expected) => {
  expect(getConfiguredMapStyles(sources)).toEqual(expected);
});
