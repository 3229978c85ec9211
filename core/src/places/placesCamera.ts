import type { BoundingBox, Position } from '../geometry/position';

/** About 2 km from south to north. */
const NEARBY_MARGIN_DEG = 0.02;
/** A whole region would fill only a band of an upright screen. */
const REGION_MARGIN_FRACTION = 0.2;

function createBoxAround({ lat, lon }: Position, marginDeg: number): BoundingBox {
  return {
    west: lon - marginDeg,
    south: lat - marginDeg,
    east: lon + marginDeg,
    north: lat + marginDeg,
  };
}

/** The first view of the map of places: the rider's surroundings, or the middle of the region. */
export function getInitialBounds(region: BoundingBox, rider: Position | null): BoundingBox {
  if (rider) {
    return createBoxAround(rider, NEARBY_MARGIN_DEG);
  }
  const { west, south, east, north } = region;
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return createBoxAround(center, Math.max(east - west, north - south) * REGION_MARGIN_FRACTION);
}
