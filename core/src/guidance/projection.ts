import { findSegmentIndex, getPositionAt, type MeasuredLine, type Stretch } from '../geometry/line';
import { getDistanceM, METERS_PER_DEGREE, type Position } from '../geometry/position';
import { findGap, type Track } from './track';

/** A shorter segment has no usable direction. */
const MIN_SEGMENT_LENGTH_M = 0.01;
const SAMPLE_COUNT = 32;

export interface Projection {
  /** Along the track. */
  distM: number;
  /** From the track. */
  offsetM: number;
}

/** The point of a segment that is nearest to `position`, without clamping it to the segment. */
function projectOntoSegment(
  { positions, distancesM }: MeasuredLine,
  index: number,
  position: Position,
) {
  const [from, to] = [positions[index]!, positions[index + 1]!];
  const lonScale = METERS_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180);
  const x = (position.lon - from.lon) * lonScale;
  const y = (position.lat - from.lat) * METERS_PER_DEGREE;
  const dx = (to.lon - from.lon) * lonScale;
  const dy = (to.lat - from.lat) * METERS_PER_DEGREE;
  const lengthM = Math.sqrt(dx * dx + dy * dy);
  return {
    footM: distancesM[index]! + (x * dx + y * dy) / lengthM,
    sidewaysM: (x * dy - y * dx) / lengthM,
  };
}

/** The nearest point of each pass of `stretch` by `position`: the local minima of the offset. */
export function listProjections(
  track: Track,
  position: Position,
  stretch: Stretch,
  maxOffsetM = Infinity,
): Projection[] {
  const { line } = track;
  const lastIndex = findSegmentIndex(line, stretch.endM);
  const projections: Projection[] = [];
  let isApproaching = false;
  let isContinued = false;

  for (let index = findSegmentIndex(line, stretch.startM); index <= lastIndex; index++) {
    const [fromM, toM] = [line.distancesM[index]!, line.distancesM[index + 1]!];
    if (findGap(track, (fromM + toM) / 2)) {
      [isApproaching, isContinued] = [false, false];
    } else if (toM - fromM > MIN_SEGMENT_LENGTH_M) {
      const { footM, sidewaysM } = projectOntoSegment(line, index, position);
      const [minM, maxM] = [Math.max(fromM, stretch.startM), Math.min(toM, stretch.endM)];
      const distM = Math.min(Math.max(footM, minM), maxM);
      const offsetM = Math.sqrt(sidewaysM ** 2 + (distM - footM) ** 2);
      // While the offset decreases, each segment's nearest point replaces the previous one.
      if (isApproaching || !isContinued || footM > minM) {
        projections[projections.length - (isApproaching ? 1 : 0)] = { distM, offsetM };
      }
      [isApproaching, isContinued] = [footM >= maxM, true];
      // The line cannot come within `maxOffsetM` in fewer metres than it is too far away now.
      if (distM + offsetM - maxOffsetM > toM) {
        index = Math.max(index, findSegmentIndex(line, distM + offsetM - maxOffsetM) - 1);
        [isApproaching, isContinued] = [false, false];
      }
    }
  }
  return projections.filter(({ offsetM }) => offsetM <= maxOffsetM);
}

/** An upper bound of the offset from `stretch`, with which `listProjections` skips most of it. */
export function estimateOffsetM(track: Track, position: Position, { startM, endM }: Stretch) {
  const lengthM = Math.min(endM, track.line.lengthM) - startM;
  const offsetsM = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => startM + (lengthM * index) / SAMPLE_COUNT,
  )
    .filter(distM => !findGap(track, distM))
    .map(distM => getDistanceM(position, getPositionAt(track.line, distM)));
  return Math.min(...offsetsM);
}

export function findCheapest<Item>(items: Item[], getCost: (item: Item) => number): Item | null {
  return items.reduce<Item | null>(
    (cheapest, item) => (cheapest && getCost(cheapest) <= getCost(item) ? cheapest : item),
    null,
  );
}
