import type { CameraPadding, CameraStop } from '@rnmapbox/maps';
import { type BoundingBox, toCoordinate } from '@spokeway/core/geometry/position';
import {
  CAMERA_DURATION_MS,
  getFitCorners,
  getFitPadding,
  type MapSize,
} from '@spokeway/core/map/camera';
import type { MapCamera, MapInsets } from '@spokeway/core/map/mapViewProps';

export function getFitStop(box: BoundingBox, insets: MapInsets, size: MapSize): CameraStop {
  return {
    bounds: getFitCorners(box),
    padding: toCameraPadding(getFitPadding(insets, size)),
    heading: 0,
    pitch: 0,
    animationMode: 'easeTo',
    animationDuration: CAMERA_DURATION_MS,
  };
}

export function getMoveStop(camera: MapCamera, insets: MapInsets): CameraStop {
  return {
    centerCoordinate: toCoordinate(camera.center),
    zoomLevel: camera.zoom,
    heading: camera.headingDeg,
    pitch: camera.pitchDeg,
    padding: toCameraPadding(insets),
    // A camera that follows the rider must not slow down at each location fix.
    animationMode: camera.headingDeg === undefined ? 'easeTo' : 'linearTo',
    animationDuration: camera.durationMs ?? CAMERA_DURATION_MS,
  };
}

function toCameraPadding({ top, right, bottom, left }: MapInsets): CameraPadding {
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
