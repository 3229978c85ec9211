import { useState } from 'react';

import { usePagedList } from '../api/usePagedList';
import { getDistanceM, type Position } from '../geometry/position';
import type { PlaceFilter } from './placeFilter';

/** A new order restarts the list at its first page, which a short move does not justify. */
const REORDER_DISTANCE_M = 200;

function useSortOrigin(position: Position | null): Position | null {
  const [origin, setOrigin] = useState(position);
  const hasChanged =
    origin && position ? getDistanceM(origin, position) > REORDER_DISTANCE_M : origin !== position;
  if (hasChanged) {
    setOrigin(position);
  }
  return origin;
}

/** The places that match, nearest to `position` first, or by rank without one. */
export function usePlaceSearch(filter: PlaceFilter, query: string, position: Position | null) {
  const q = query || undefined;
  const list = usePagedList('listPlaces', { ...filter, ...useSortOrigin(position), q });
  return { ...list, hasSearchText: q !== undefined };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
