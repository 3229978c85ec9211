export interface Position {
  lat: number;
  lon: number;
}

/** A GeoJSON line's coordinates: `[lon, lat]` pairs, as the API returns them. */
export type Coordinates = number[][];

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toPosition(coordinate: number[]): Position {
  const [lon, lat] = coordinate as [number, number];
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

/** Haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Degrees clockwise from north in [0, 360), on a local flat projection. */
export function getBearingDeg(from: Position, to: Position): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function isInsideBox({ lat, lon }: Position, box: BoundingBox): boolean {
  return lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north;
}

export function getBoundingBox(coordinates: Coordinates): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of coordinates.map(toPosition)) {
    box.west = Math.min(box.west, lon);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lon);
    box.north = Math.max(box.north, lat);
  }
  return box;
}
