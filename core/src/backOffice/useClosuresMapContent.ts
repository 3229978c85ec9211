import { useMemo } from 'react';

import { useListClosuresQuery, useListNodesQuery } from '../api/generated';
import { getPositionAt, measureLine } from '../geometry/line';
import type { MapContent } from '../map/mapViewProps';

/** The nodes, and the closures that have not ended apart from the one being edited. */
export function useClosuresMapContent(editedClosureId?: string): MapContent {
  const nodes = useListNodesQuery().data?.items;
  const closures = useListClosuresQuery().data?.items;
  return useMemo(() => {
    const closureLines = (closures ?? [])
      .filter(({ id }) => id !== editedClosureId)
      .map(({ coordinates }) => coordinates);
    // A short closure is invisible in an overview without its marker.
    const routeMarkers = closureLines
      .map(measureLine)
      .map(line => ({ kind: 'closure' as const, ...getPositionAt(line, line.lengthM / 2) }));
    return { nodes, closureLines, routeMarkers };
  }, [nodes, closures, editedClosureId]);
}
