import { findSegmentIndex } from '../geometry/line';
import { METERS_PER_DEGREE, type Position } from '../geometry/position';
import type { Stretch } from './ridePlan';
import { findGap, type Track } from './track';

export interface Projection {
  /** Along the track. */
  distM: number;
  /** From the track. */
  offsetM: number;
}

/** The nearest point of each pass of `stretch` by `position`: the local minima of the offset. */
export function listProjections(track: Track, position: Position, stretch: Stretch): Projection[] {
  const { positions, distancesM } = track.line;
  const lonScale = METERS_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180);
  const lastIndex = findSegmentIndex(track.line, stretch.endM);
  const projections: Projection[] = [];
  // Set while the offset is still decreasing at the end of the previous segment.
  let pending: Projection | null = null;
  let isReceding = false;

  for (let index = findSegmentIndex(track.line, stretch.startM); index <= lastIndex; index++) {
    const [fromM, toM] = [distancesM[index]!, distancesM[index + 1]!];
    if (findGap(track, (fromM + toM) / 2)) {
      projections.push(...(pending ? [pending] : []));
      [pending, isReceding] = [null, false];
    } else if (toM > fromM) {
      const x = (positions[index]!.lon - position.lon) * lonScale;
      const y = (positions[index]!.lat - position.lat) * METERS_PER_DEGREE;
      const dx = (positions[index + 1]!.lon - positions[index]!.lon) * lonScale;
      const dy = (positions[index + 1]!.lat - positions[index]!.lat) * METERS_PER_DEGREE;
      const footM = fromM - ((x * dx + y * dy) / (dx * dx + dy * dy)) * (toM - fromM);
      const [minM, maxM] = [Math.max(fromM, stretch.startM), Math.min(toM, stretch.endM)];
      const distM = Math.min(Math.max(footM, minM), maxM);
      const fraction = (distM - fromM) / (toM - fromM);
      const projection = { distM, offsetM: Math.hypot(x + dx * fraction, y + dy * fraction) };
      pending = footM >= maxM ? projection : null;
      if (!pending && (footM > minM || !isReceding)) {
        projections.push(projection);
      }
      isReceding = !pending;
    }
  }
  return pending ? [...projections, pending] : projections;
}

export function findCheapest<Item>(items: Item[], getCost: (item: Item) => number): Item | null {
  return items.reduce<Item | null>(
    (cheapest, item) => (cheapest && getCost(cheapest) <= getCost(item) ? cheapest : item),
    null,
  );
}
