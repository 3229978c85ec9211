import { useMemo } from 'react';

import { useListEditorNodesQuery } from '../api/generated';
import type { MapContent } from '../map/mapViewProps';

/** The nodes that riders see, apart from the one being edited. The base map has the connections. */
export function useNetworkMapContent(editedNodeId?: string): MapContent {
  const nodes = useListEditorNodesQuery().data?.items;
  return useMemo(
    () => ({ nodes: nodes?.filter(node => !node.isHidden && node.id !== editedNodeId) }),
    [nodes, editedNodeId],
  );
}
