import { type RefObject, useCallback, useMemo } from 'react';

import { getPositionAt, measureLine } from '../geometry/line';
import type { Coordinates } from '../geometry/position';
import type { MapViewHandle } from '../map/mapViewProps';

/** A chart's `onScrub`, which moves a marker along `routeLine` without rendering the map. */
export function useRouteHighlight(
  mapRef: RefObject<MapViewHandle | null>,
  routeLine: Coordinates | undefined,
): (distM: number | null) => void {
  const line = useMemo(() => routeLine && measureLine(routeLine), [routeLine]);
  return useCallback(
    distM => {
      const highlight = line && distM !== null ? getPositionAt(line, distM) : null;
      mapRef.current?.updateLiveContent({ highlight });
    },
    [line, mapRef],
  );
}
