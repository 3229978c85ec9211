import type { Route } from '../api/generated';

export interface NodeSequenceItem {
  number: number;
  /** The distance from the previous node; null for the first node. */
  legDistanceM: number | null;
}

export type SequenceNode = Pick<Route['nodes'][number], 'number'> & { distM?: number };

export function getNodeSequence(nodes: SequenceNode[]): NodeSequenceItem[] {
  return nodes.map(({ number, distM }, index) => {
    const previousM = nodes[index - 1]?.distM;
    const hasLeg = distM !== undefined && previousM !== undefined;
    return { number, legDistanceM: hasLeg ? distM - previousM : null };
  });
}

/** Fits `items` into `slotCount` slots. When some are hidden, the last slot is left for "+N". */
export function truncateSequence<Item>(
  items: Item[],
  slotCount: number,
  totalCount = items.length,
): { visibleItems: Item[]; hiddenCount: number } {
  const visibleItems = totalCount > slotCount ? items.slice(0, Math.max(slotCount - 1, 0)) : items;
  return { visibleItems, hiddenCount: totalCount - visibleItems.length };
}
