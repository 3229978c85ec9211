import { type BoundingBox, toCoordinate } from '@spokeway/core/geometry/position';
import { CAMERA_DURATION_MS, getFitCorners, getFitPadding } from '@spokeway/core/map/camera';
import type { MapCamera, MapInsets, MapViewProps } from '@spokeway/core/map/mapViewProps';
import type { MapLibreMap } from 'maplibre-gl';

import { fromLngLat } from './gestures';

export function fitBounds(
  map: MapLibreMap,
  box: BoundingBox,
  insets: MapInsets,
  duration = CAMERA_DURATION_MS,
): void {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const { sw, ne } = getFitCorners(box);
  const padding = getFitPadding(insets, { width, height });
  map.fitBounds([sw, ne], { padding, duration, bearing: 0, pitch: 0, linear: true });
}

export function moveCamera(map: MapLibreMap, camera: MapCamera, insets: MapInsets): void {
  map.easeTo({
    center: toCoordinate(camera.center),
    offset: getCenterOffset(insets),
    zoom: camera.zoom ?? map.getZoom(),
    bearing: camera.headingDeg ?? map.getBearing(),
    pitch: camera.pitchDeg ?? map.getPitch(),
    duration: camera.durationMs ?? CAMERA_DURATION_MS,
    ...(camera.headingDeg !== undefined && { easing: (progress: number) => progress }),
  });
}

export function reportCameraChanges(map: MapLibreMap, getProps: () => MapViewProps): void {
  map.on('movestart', event => event.originalEvent && getProps().onCameraGesture?.());
  map.on('moveend', () => {
    const { insets, onCameraIdle } = getProps();
    const [offsetX, offsetY] = getCenterOffset(insets);
    const { x, y } = map.project(map.getCenter());
    const center = fromLngLat(map.unproject([x + offsetX, y + offsetY]));
    onCameraIdle?.({ center, zoom: map.getZoom() });
  });
}

/** From the center of the map to the center of its uncovered part. */
function getCenterOffset({ top, right, bottom, left }: MapInsets): [number, number] {
  return [(left - right) / 2, (top - bottom) / 2];
}
