import {
  type BoundingBox,
  getBoundingBox,
  type Position,
  toCoordinate,
} from '../geometry/position';
import { getFitPadding, type MapSize } from '../map/camera';
import type { MapContent, MapInsets } from '../map/mapViewProps';

const WORLD_SIZE_AT_ZOOM_0_PX = 512;
/** The radius of a marker. */
const EDGE_MARGIN_PX = 14;
/** The share of the region's width and height that an empty plan shows. */
const OVERVIEW_FRACTION = 0.32;

export interface MapViewport {
  size: MapSize;
  insets: MapInsets;
  /** How much further than its usual margin a fitted plan stays from each side, for buttons. */
  sideClearancePx?: number;
}

/** `center` is the centre of the area that `insets` left uncovered at the time. */
export interface RestingCamera {
  center: Position;
  zoom: number;
  insets: MapInsets;
}

/** The box around the plan's lines and waypoints, or null when it has neither. */
export function getContentBox(content: MapContent): BoundingBox | null {
  const { routeLine = [], alternativeLines = [], waypoints = [] } = content;
  const coordinates = [routeLine, ...alternativeLines, waypoints.map(toCoordinate)].flat();
  return coordinates.length > 0 ? getBoundingBox(coordinates) : null;
}

/** The middle of the region, close enough for its nodes to be pressed. */
export function getOverviewBox({ west, south, east, north }: BoundingBox): BoundingBox {
  const marginLon = ((east - west) * (1 - OVERVIEW_FRACTION)) / 2;
  const marginLat = ((north - south) * (1 - OVERVIEW_FRACTION)) / 2;
  return {
    west: west + marginLon,
    south: south + marginLat,
    east: east - marginLon,
    north: north - marginLat,
  };
}

/** Widens `box`, so that fitting the result keeps the viewport's `sideClearancePx` free. */
export function addSideClearance(box: BoundingBox, viewport: MapViewport): BoundingBox {
  const { size, insets, sideClearancePx = 0 } = viewport;
  const { left, right } = getFitPadding(insets, size);
  const planWidthPx = size.width - left - right - 2 * sideClearancePx;
  const marginLon = planWidthPx > 0 ? ((box.east - box.west) * sideClearancePx) / planWidthPx : 0;
  return { ...box, west: box.west - marginLon, east: box.east + marginLon };
}

/** Web Mercator at the scale of the camera's centre, for a map that points north. */
function projectPosition(position: Position, camera: RestingCamera, size: MapSize) {
  const { center, zoom, insets } = camera;
  const pixelsPerLon = (WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom) / 360;
  const pixelsPerLat = pixelsPerLon / Math.cos((center.lat * Math.PI) / 180);
  return {
    x: (size.width + insets.left - insets.right) / 2 + (position.lon - center.lon) * pixelsPerLon,
    y: (size.height + insets.top - insets.bottom) / 2 - (position.lat - center.lat) * pixelsPerLat,
  };
}

export function isBoxUncovered(
  box: BoundingBox,
  camera: RestingCamera,
  { size, insets }: MapViewport,
): boolean {
  const topLeft = projectPosition({ lat: box.north, lon: box.west }, camera, size);
  const bottomRight = projectPosition({ lat: box.south, lon: box.east }, camera, size);
  const clearancesPx = [
    topLeft.x - insets.left,
    topLeft.y - insets.top,
    size.width - insets.right - bottomRight.x,
    size.height - insets.bottom - bottomRight.y,
  ];
  return clearancesPx.every(clearancePx => clearancePx >= EDGE_MARGIN_PX);
}
