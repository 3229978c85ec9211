import type { LineString } from '../api/generated';
import { measureLine, type Stretch } from '../geometry/line';
import { type Position, toCoordinate } from '../geometry/position';
import { simplifyLine } from '../geometry/simplify';

/** The limit of `POST /route/match`. */
export const MAX_LINE_POINT_COUNT = 20_000;
const MIN_TOLERANCE_M = 2;
const MAX_TOLERANCE_M = 128;
// Segments that end and start at the same position continue each other.
const MIN_GAP_M = 1;

/** A track as one simplified line. */
export interface TrackLine {
  geometry: LineString;
  /** The straight connections between two segments, which are not part of the track. */
  gaps: Stretch[];
}

export function toTrackLine(track: { segments: Position[][] }): TrackLine {
  const segments = simplifySegments(track.segments);
  const coordinates = segments.flat().map(toCoordinate);
  const { distancesM } = measureLine(coordinates);
  const gaps: Stretch[] = [];
  let nextIndex = 0;
  for (const segment of segments.slice(0, -1)) {
    nextIndex += segment.length;
    const gap = { startM: distancesM[nextIndex - 1]!, endM: distancesM[nextIndex]! };
    if (gap.endM - gap.startM >= MIN_GAP_M) {
      gaps.push(gap);
    }
  }
  return { geometry: { type: 'LineString', coordinates }, gaps };
}

export function isInsideGap(distM: number, gaps: Stretch[]): boolean {
  return gaps.some(({ startM, endM }) => distM > startM && distM < endM);
}

/** Doubles the tolerance until the segments fit `MAX_LINE_POINT_COUNT`. */
function simplifySegments(segments: Position[][], toleranceM = MIN_TOLERANCE_M): Position[][] {
  const simplified = segments.map(segment => simplifyLine(segment, toleranceM));
  const pointCount = simplified.reduce((count, segment) => count + segment.length, 0);
  return pointCount > MAX_LINE_POINT_COUNT && toleranceM < MAX_TOLERANCE_M
    ? simplifySegments(simplified, toleranceM * 2)
    : simplified;
}
