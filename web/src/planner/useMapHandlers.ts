import type { Position } from '@spokeway/core/geometry/position';
import type { MapFeatureRef } from '@spokeway/core/map/mapViewProps';
import { findLegInsertionIndex } from '@spokeway/core/planner/insertionIndex';
import { selectCurrentRoute, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppSelector } from '@spokeway/core/store/hooks';

import type { WebMapViewProps } from '../map/webMapViewProps';
import type { PlannerState } from './usePlanner';

/** A click adds a point at once. A right click, or a click on a place, asks for its role. */
export function useMapHandlers(planner: PlannerState): Partial<WebMapViewProps> {
  const { activity, startActivity, endActivity, addPoint, movePoint } = planner;
  const { waypoints } = useAppSelector(selectPlan);
  const route = useAppSelector(selectCurrentRoute);

  function getCandidate(position: Position, feature: MapFeatureRef | null): WaypointCandidate {
    const mapPoint = { point: createMapPoint(position), detail: '', subcategory: null };
    return planner.findCandidate(feature) ?? mapPoint;
  }

  function openMenu(position: Position, feature: MapFeatureRef | null = null) {
    const candidate = getCandidate(position, feature);
    if (activity.kind === 'loop') {
      startActivity({ kind: 'loop', start: candidate.point });
    } else if (activity.kind === 'move') {
      const index = waypoints.findIndex(({ key }) => key === activity.waypointKey);
      if (index < 0 || movePoint(index, candidate.point)) {
        endActivity();
      }
    } else if (feature?.kind === 'waypoint') {
      startActivity({ kind: 'waypoint', waypointKey: waypoints[feature.index]!.key });
    } else {
      startActivity({ kind: 'candidate', candidate });
    }
  }

  function pressMap(position: Position, feature: MapFeatureRef | null) {
    if (
      activity.kind === 'loop' ||
      activity.kind === 'move' ||
      (feature && feature.kind !== 'node')
    ) {
      openMenu(position, feature);
    } else if (activity.kind === 'plan') {
      addPoint(getCandidate(position, feature).point);
    } else {
      endActivity();
    }
  }

  const dragHandlers: Partial<WebMapViewProps> = {
    onWaypointMove: (index, position) => movePoint(index, createMapPoint(position)),
    onRouteDrag: (from, to) =>
      addPoint(createMapPoint(to), route ? findLegInsertionIndex(route, from) : 'stop'),
  };

  return {
    onPress: pressMap,
    onLongPress: openMenu,
    onContextMenu: openMenu,
    ...(activity.kind !== 'loop' && dragHandlers),
  };
}
