import type { MapLibreMap } from 'maplibre-gl';

declare global {
  interface Window {
    /** The mounted maps, oldest first. e2e/support/map.ts reads them. */
    previewMaps?: MapLibreMap[];
  }
}

export function exposeMap(map: MapLibreMap): void {
  window.previewMaps = [...(window.previewMaps ?? []), map];
  map.on('remove', () => {
    window.previewMaps = window.previewMaps?.filter(other => other !== map);
  });
}
