import { type BoundingBox, METERS_PER_DEGREE } from '../geometry/position';
import type { MapInsets } from './mapViewProps';

export const MIN_MAP_ZOOM = 6;
export const MAX_MAP_ZOOM = 19;
export const CAMERA_DURATION_MS = 500;

/** Keeps a marker at the edge of the fitted box fully visible. */
const FIT_MARGIN_PX = 32;
const MIN_FIT_AREA_PX = 64;
const MIN_FIT_SPAN_DEG = 400 / METERS_PER_DEGREE;

export interface MapSize {
  width: number;
  height: number;
}

/** The padding for fitting a box. Without room in `size`, the margin shrinks, then the `insets`. */
export function getFitPadding(insets: MapInsets, size: MapSize): MapInsets {
  const [left, right] = getAxisPadding(insets.left, insets.right, size.width);
  const [top, bottom] = getAxisPadding(insets.top, insets.bottom, size.height);
  return { top, right, bottom, left };
}

function getAxisPadding(startPx: number, endPx: number, lengthPx: number): [number, number] {
  const availablePx = Math.max(lengthPx - MIN_FIT_AREA_PX, 0);
  const insetsPx = startPx + endPx;
  if (insetsPx > availablePx) {
    return [(startPx * availablePx) / insetsPx, (endPx * availablePx) / insetsPx];
  }
  const marginPx = Math.min((availablePx - insetsPx) / 2, FIT_MARGIN_PX);
  return [startPx + marginPx, endPx + marginPx];
}

/** The `[lon, lat]` corners to fit, widened so that a single point shows its surroundings. */
export function getFitCorners(box: BoundingBox): Record<'sw' | 'ne', [number, number]> {
  const marginLon = Math.max(MIN_FIT_SPAN_DEG - (box.east - box.west), 0) / 2;
  const marginLat = Math.max(MIN_FIT_SPAN_DEG - (box.north - box.south), 0) / 2;
  return {
    sw: [box.west - marginLon, box.south - marginLat],
    ne: [box.east + marginLon, box.north + marginLat],
  };
}
