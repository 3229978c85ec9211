import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector, useAppStore } from '@spokeway/core/store/hooks';
import { useEffect, useState } from 'react';

import type { AddedNode } from './AddedNodeCard';

const ADDED_NODE_CARD_DURATION_MS = 8000;

/** Tracks the waypoint that `AddedNodeCard` shows, until a timeout or its removal. */
export function useAddedNode() {
  const store = useAppStore();
  const { waypoints } = useAppSelector(selectPlan);
  const [addedKey, setAddedKey] = useState<string>();
  const index = waypoints.findIndex(({ key }) => key === addedKey);

  useEffect(() => {
    if (addedKey === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => setAddedKey(undefined), ADDED_NODE_CARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [addedKey, index]);

  const addedNode: AddedNode | null =
    index === -1 ? null : { waypointIndex: index, onClose: () => setAddedKey(undefined) };

  return {
    addedNode,
    /** Call it in the event handler that has added the waypoint, before the next render. */
    trackAddedNode() {
      const previousKeys = waypoints.map(({ key }) => key);
      const currentWaypoints = selectPlan(store.getState()).waypoints;
      setAddedKey(currentWaypoints.find(({ key }) => !previousKeys.includes(key))?.key);
    },
  };
}
