import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../format/useFormatters';
import { getWaypointMarkerText } from '../map/waypointMarkerText';
import { useAppSelector } from '../store/hooks';
import { getWaypointRole } from './plan';
import { selectCurrentRoute, selectPlan, selectRouteFailure } from './plannerSelectors';
import { getPointName } from './plannerTexts';

/** A row of the waypoint list. */
export interface WaypointItem {
  key: string;
  index: number;
  name: string;
  /** The role, then the distance from the start or a node's city. */
  detail: string;
  nodeNumber: number | null;
  markerText: string;
  /** The router has refused this waypoint. */
  isRefused: boolean;
}

export function useWaypointItems(): WaypointItem[] {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const plan = useAppSelector(selectPlan);
  const route = useAppSelector(selectCurrentRoute);
  const refusedIndex = useAppSelector(selectRouteFailure)?.waypointIndex;

  return useMemo(
    () =>
      plan.waypoints.map((waypoint, index) => {
        const { key, label, nodeNumber } = waypoint;
        const role = getWaypointRole(plan, index);
        const distM = route?.waypoints[index]?.distM;
        const location = distM ? formatDistance(distM) : nodeNumber !== null && label;
        return {
          key,
          index,
          name: getPointName(t, waypoint),
          detail: [t(`planner.role.${role}`), location].filter(Boolean).join(' · '),
          nodeNumber,
          markerText: getWaypointMarkerText(role, Math.max(index, 1)),
          isRefused: index === refusedIndex,
        };
      }),
    [formatDistance, plan, refusedIndex, route, t],
  );
}
