import type { ColorScheme } from '@spokeway/core/design/colors';
import { LINE_ANCHOR_LAYER_ID } from '@spokeway/core/map/base/baseStyle';
import { collectFeatures } from '@spokeway/core/map/overlay/features';
import type { OverlayData, OverlayId } from '@spokeway/core/map/overlay/overlayData';
import { buildOverlayLayers } from '@spokeway/core/map/overlay/overlayLayers';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import type { GeoJSONSource, MapLibreMap, MapOptions } from 'maplibre-gl';

type Style = Exclude<MapOptions['style'], string | undefined>;

/** Adds the overlays' layers and their sources, which `syncOverlayData` fills. */
export function addOverlays(baseStyle: Style, colorScheme: ColorScheme): Style {
  const sources = { ...baseStyle.sources };
  const layers = [...baseStyle.layers];
  for (const [overlayId, overlayLayers] of buildOverlayLayers(colorScheme)) {
    sources[overlayId] = { type: 'geojson', data: collectFeatures([]) };
    for (const layer of overlayLayers) {
      const anchorIndex = layers.findIndex(({ id }) => id === LINE_ANCHOR_LAYER_ID);
      const index = layer.type === 'line' ? anchorIndex : layers.length;
      layers.splice(index, 0, { ...layer, source: overlayId });
    }
  }
  return { ...baseStyle, sources, layers };
}

/** Keeps the map's sources equal to the store's data. Returns the function that stops this. */
export function syncOverlayData(map: MapLibreMap, store: OverlayStore): () => void {
  let sentData: Partial<OverlayData> = {};

  function sendChangedData() {
    const data = store.getData();
    for (const overlayId of Object.keys(data) as OverlayId[]) {
      const source = map.getSource<GeoJSONSource>(overlayId);
      if (source && data[overlayId] !== sentData[overlayId]) {
        sentData[overlayId] = data[overlayId];
        void source.setData(data[overlayId]);
      }
    }
  }

  map.on('style.load', () => {
    sentData = {};
    sendChangedData();
  });
  return store.subscribe(sendChangedData);
}
