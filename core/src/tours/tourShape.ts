import { TOUR_GRADIENTS } from '../design/colors';
import { type Coordinates, getBoundingBox, toPosition } from '../geometry/position';

/** The side of the square view box that a shape is fitted into. */
export const SHAPE_BOX_SIZE = 100;
const SHAPE_MARGIN = 13;

export interface ShapePoint {
  x: number;
  y: number;
}

/** Centres a line in the view box, north up and with its proportions on the ground. */
export function projectShape(coordinates: Coordinates): ShapePoint[] {
  const { west, south, east, north } = getBoundingBox(coordinates);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const lonScale = Math.cos((center.lat * Math.PI) / 180);
  const spanDeg = Math.max((east - west) * lonScale, north - south);
  const scale = spanDeg > 0 ? (SHAPE_BOX_SIZE - 2 * SHAPE_MARGIN) / spanDeg : 0;

  return coordinates.map(toPosition).map(({ lat, lon }) => ({
    x: SHAPE_BOX_SIZE / 2 + (lon - center.lon) * lonScale * scale,
    y: SHAPE_BOX_SIZE / 2 - (lat - center.lat) * scale,
  }));
}

/** A tour has the same gradient in every list. */
export function getTourGradient(tourId: string): readonly [string, string] {
  const codeSum = [...tourId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TOUR_GRADIENTS[codeSum % TOUR_GRADIENTS.length]!;
}
