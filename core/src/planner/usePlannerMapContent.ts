import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useListNodesQuery, useListPlaceMarkersQuery } from '../api/generated';
import { useRetriedData } from '../api/useRetriedData';
import { useActiveClosureLines } from '../closures/useRouteClosures';
import type { MapContent, MapFeatureRef } from '../map/mapViewProps';
import { getRouteMapContent } from '../route/routeMapContent';
import { useAppSelector } from '../store/hooks';
import { getWaypointRole } from './plan';
import { selectDisplayedRoute, selectPlan } from './plannerSelectors';
import {
  createNodeCandidate,
  createPlaceCandidate,
  type WaypointCandidate,
} from './waypointCandidates';

export interface PlannerMapContent {
  content: MapContent;
  /** The node or place behind a pressed feature. */
  findCandidate(feature: MapFeatureRef | null): WaypointCandidate | undefined;
}

export function usePlannerMapContent(): PlannerMapContent {
  const { t } = useTranslation();
  const nodes = useRetriedData(useListNodesQuery())?.items;
  const places = useRetriedData(useListPlaceMarkersQuery(undefined))?.items;
  const closureLines = useActiveClosureLines();
  const plan = useAppSelector(selectPlan);
  const route = useAppSelector(selectDisplayedRoute);

  const routeContent = useMemo(() => route && getRouteMapContent(route), [route]);
  const waypoints = useMemo(
    () => plan.waypoints.map((point, index) => ({ ...point, role: getWaypointRole(plan, index) })),
    [plan],
  );
  // Without nodes, the map has room for more places at each zoom.
  const visibleNodes = plan.planMode === 'sight' ? undefined : nodes;
  const content = useMemo(
    () => ({ ...routeContent, nodes: visibleNodes, places, waypoints, closureLines }),
    [routeContent, visibleNodes, places, waypoints, closureLines],
  );

  function findCandidate(feature: MapFeatureRef | null): WaypointCandidate | undefined {
    if (feature?.kind === 'node') {
      const node = nodes?.find(({ id }) => id === feature.id);
      return node && createNodeCandidate(node);
    }
    if (feature?.kind === 'place') {
      const place = places?.find(({ id }) => id === feature.id);
      return place && createPlaceCandidate(t, place);
    }
    return undefined;
  }

  return { content, findCandidate };
}
