import { useMemo } from 'react';

import { useListConnectionsQuery, useListEditorNodesQuery } from '../api/generated';
import type { MapContent } from '../map/mapViewProps';

/** The connections, and the nodes that riders see apart from the one being edited. */
export function useNetworkMapContent(editedNodeId?: string): MapContent {
  const nodes = useListEditorNodesQuery().data?.items;
  const connections = useListConnectionsQuery().data?.items;
  return useMemo(
    () => ({
      nodes: nodes?.filter(node => !node.isHidden && node.id !== editedNodeId),
      alternativeLines: connections?.map(line => line.coordinates),
    }),
    [nodes, connections, editedNodeId],
  );
}
