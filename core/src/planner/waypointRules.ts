import type { NetworkNode } from '../api/generated';
import { type BoundingBox, getDistanceM, isInsideBox } from '../geometry/position';
import type { PlanMode, PlanPoint, PlanWaypoint } from './plan';
import { createNodePoint } from './planPoints';

const NODE_SNAP_DISTANCE_M = 300;

/** Why a point did not become a waypoint. */
export type Rejection =
  | 'outsideArea'
  | 'noNodeNearby'
  | 'nodesUnavailable'
  | 'placeRequired'
  | 'tooManyWaypoints'
  | 'duplicate';

/** A value is undefined until it has loaded. */
export interface PlanningArea {
  boundingBox: BoundingBox | undefined;
  nodes: NetworkNode[] | undefined;
}

export type Admission = { point: PlanPoint } | { rejection: Rejection };

function snapToNode(point: PlanPoint, nodes: NetworkNode[] | undefined): Admission {
  if (point.nodeId !== null) {
    return { point };
  }
  if (!nodes) {
    return { rejection: 'nodesUnavailable' };
  }
  const [nearest] = nodes
    .map(node => ({ node, distanceM: getDistanceM(point, node) }))
    .filter(({ distanceM }) => distanceM <= NODE_SNAP_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest ? { point: createNodePoint(nearest.node) } : { rejection: 'noNodeNearby' };
}

/** Applies the bounding box and the rule of `planMode` to `point`. */
export function admitPoint(point: PlanPoint, planMode: PlanMode, area: PlanningArea): Admission {
  if (area.boundingBox && !isInsideBox(point, area.boundingBox)) {
    return { rejection: 'outsideArea' };
  }
  if (planMode === 'node') {
    return snapToNode(point, area.nodes);
  }
  return planMode === 'sight' && point.placeId === null
    ? { rejection: 'placeRequired' }
    : { point };
}

/** The waypoints that `planMode` accepts, snapped where it requires that. */
export function convertWaypoints(
  waypoints: PlanWaypoint[],
  planMode: PlanMode,
  area: PlanningArea,
): PlanWaypoint[] {
  return waypoints.flatMap(waypoint => {
    const admission = admitPoint(waypoint, planMode, { ...area, boundingBox: undefined });
    return 'point' in admission ? [{ ...admission.point, key: waypoint.key }] : [];
  });
}
