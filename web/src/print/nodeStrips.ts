import type { Route } from '@spokeway/core/api/generated';
import { getNodeSequence } from '@spokeway/core/route/nodeSequence';

export const ROWS_PER_STRIP = 10;
/** A start or finish closer than this to a node is that node. */
const MIN_END_LEG_M = 50;

export interface StripRow {
  label: number | 'start' | 'finish';
  /** From the previous row; null for the first. */
  legDistanceM: number | null;
  distM: number;
}

/** The route's nodes between its start and finish, split into strips of one column each. */
export function getNodeStrips({ nodes, distanceM }: Pick<Route, 'nodes' | 'distanceM'>) {
  const rows: StripRow[] = getNodeSequence(nodes).map(({ number, legDistanceM }, index) => ({
    label: number,
    legDistanceM,
    distM: nodes[index]!.distM,
  }));
  const [first, last] = [rows[0], rows.at(-1)];
  if (first && first.distM >= MIN_END_LEG_M) {
    first.legDistanceM = first.distM;
    rows.unshift({ label: 'start', legDistanceM: null, distM: 0 });
  }
  if (last && distanceM - last.distM >= MIN_END_LEG_M) {
    rows.push({ label: 'finish', legDistanceM: distanceM - last.distM, distM: distanceM });
  }
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STRIP) }, (_, index) =>
    rows.slice(index * ROWS_PER_STRIP, (index + 1) * ROWS_PER_STRIP),
  );
}
