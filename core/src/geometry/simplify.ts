import simplify from 'simplify-js';

import { METERS_PER_DEGREE, type Position } from './position';

// Douglas-Peucker takes quadratic time and linear stack depth on a zigzag, so its input is bounded.
const WINDOW_SIZE = 1000;

/** The subset of `positions`, with both ends, that stays within about `toleranceM` of the line. */
export function simplifyLine(positions: Position[], toleranceM: number): Position[] {
  const result = positions.slice(0, 1);
  for (let start = 0; start < positions.length - 1; start += WINDOW_SIZE) {
    const lonScale = Math.cos((positions[start]!.lat * Math.PI) / 180);
    const points = positions
      .slice(start, start + WINDOW_SIZE + 1)
      .map(position => ({ x: position.lon * lonScale, y: position.lat, position }));
    const keptPoints = simplify(points, toleranceM / METERS_PER_DEGREE) as typeof points;
    result.push(...keptPoints.slice(1).map(({ position }) => position));
  }
  return result;
}
