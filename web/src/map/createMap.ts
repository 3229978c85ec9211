import { STREET_SOURCE_ID } from '@spokeway/core/map/base/streetSource';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@spokeway/core/map/camera';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import { MapLibreMap, type VectorTileSource } from 'maplibre-gl';

import { fitBounds, reportCameraChanges } from './camera';
import { handleContextMenu, handleMouse } from './desktopGestures';
import { handlePresses } from './gestures';
import { type MarkerImages, provideMarkerImages } from './markerImages';
import { syncOverlayData } from './overlays';
import type { WebMapViewProps } from './webMapViewProps';

const PRINT_PIXEL_RATIO = 2;

interface CreateMapOptions {
  container: HTMLElement;
  store: OverlayStore;
  markerImages: MarkerImages;
  getProps(): WebMapViewProps;
}

/** A map without a style. `map.remove()` releases everything that this function sets up. */
export function createMap({ container, store, markerImages, getProps }: CreateMapOptions) {
  const {
    isInteractive = true,
    isPrintable = false,
    initialBounds,
    insets,
    accessibilityLabel,
  } = getProps();
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    ...(isPrintable && {
      canvasContextAttributes: { preserveDrawingBuffer: true },
      pixelRatio: PRINT_PIXEL_RATIO,
    }),
    attributionControl: false,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    locale: { 'Map.Title': accessibilityLabel },
  });
  fitBounds(map, initialBounds, insets, 0);
  provideMarkerImages(map, markerImages);
  map.on('remove', syncOverlayData(map, store));
  reloadTilesWhenOnline(map);
  reportCameraChanges(map, getProps);
  if (isInteractive) {
    handlePresses(map, store, getProps);
    handleMouse(map, store, getProps);
    handleContextMenu(map, getProps);
  }
  return map;
}

/** MapLibre does not retry a source that failed to load. */
function reloadTilesWhenOnline(map: MapLibreMap): void {
  function reloadTiles() {
    const source = map.getSource<VectorTileSource>(STREET_SOURCE_ID);
    source?.setUrl(source.url);
  }
  window.addEventListener('online', reloadTiles);
  map.on('remove', () => window.removeEventListener('online', reloadTiles));
}
