import { MAP_IMAGE_SCALE } from '@spokeway/core/map/overlay/overlayLayers';
import type { MapLibreMap } from 'maplibre-gl';

const IMAGE_URLS_BY_PATH = import.meta.glob<string>('./images/*.png', {
  query: '?no-inline',
  import: 'default',
  eager: true,
});

export type MarkerImages = Map<string, HTMLImageElement>;

/** Starts to load every image, so that markers still draw after the connection is lost. */
export function preloadMarkerImages(): MarkerImages {
  return new Map(
    Object.entries(IMAGE_URLS_BY_PATH).map(([path, url]) => [
      path.replace(/^.*\/|\.png$/g, ''),
      Object.assign(new Image(), { src: url }),
    ]),
  );
}

export function provideMarkerImages(map: MapLibreMap, images: MarkerImages): void {
  map.setMissingStyleImageResolver(async name => {
    const image = images.get(name);
    await image?.decode();
    if (image && !map.hasImage(name)) {
      map.addImage(name, image, { pixelRatio: MAP_IMAGE_SCALE });
    }
  });
}
