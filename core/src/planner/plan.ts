import type { RequestedWaypoint, RouteRequest, RouteWaypoint } from '../api/generated';
import { getDistanceM, type Position } from '../geometry/position';

export const MAX_WAYPOINT_COUNT = 25;
const MIN_ONE_WAY_POINT_COUNT = 2;
const MIN_ROUND_TRIP_POINT_COUNT = 3;
/** Waypoints closer together than this are one point. */
const SAME_POINT_DISTANCE_M = 10;

export type PlanMode = RouteRequest['planMode'];
export type RoutingMode = RouteRequest['routingMode'];
export type WaypointRole = RouteWaypoint['role'];

export const PLAN_MODES: PlanMode[] = ['door', 'node', 'sight'];
export const ROUTING_MODES: RoutingMode[] = ['beautiful', 'convenient', 'shortest'];
export const WAYPOINT_ROLES: WaypointRole[] = ['start', 'stop', 'destination'];

/** A position that can become a waypoint. */
export interface PlanPoint extends Position {
  /** A place, address or street name, or a node's city. Null until it has been looked up. */
  label: string | null;
  nodeId: string | null;
  nodeNumber: number | null;
  placeId: string | null;
}

export interface PlanWaypoint extends PlanPoint {
  /** Identifies the waypoint across edits of the list. */
  key: string;
}

export interface Plan {
  waypoints: PlanWaypoint[];
  planMode: PlanMode;
  routingMode: RoutingMode;
  roundTrip: boolean;
  /** The only waypoint was chosen as a stopover or destination, so the next one is the start. */
  isStartMissing: boolean;
}

export const EMPTY_PLAN: Plan = {
  waypoints: [],
  planMode: 'door',
  routingMode: 'beautiful',
  roundTrip: false,
  isStartMissing: false,
};

export function isSamePoint(first: Position, second: Position): boolean {
  return getDistanceM(first, second) < SAME_POINT_DISTANCE_M;
}

/** The number of distinct points that `plan` lacks before it has a route. */
export function getMissingPointCount({ waypoints, roundTrip }: Plan): number {
  const distinctCount = waypoints.filter(
    (waypoint, index) => !waypoints.slice(0, index).some(other => isSamePoint(other, waypoint)),
  ).length;
  const requiredCount = roundTrip ? MIN_ROUND_TRIP_POINT_COUNT : MIN_ONE_WAY_POINT_COUNT;
  return Math.max(requiredCount - distinctCount, 0);
}

export function getWaypointRole(plan: Plan, index: number): WaypointRole {
  if (index === 0 && !plan.isStartMissing) {
    return 'start';
  }
  return index === plan.waypoints.length - 1 && !plan.roundTrip ? 'destination' : 'stop';
}

/** The roles that a waypoint of `plan` can have. */
export function getAvailableRoles({ waypoints, roundTrip }: Plan): WaypointRole[] {
  if (roundTrip) {
    return ['start', 'stop'];
  }
  return waypoints.length > MIN_ONE_WAY_POINT_COUNT ? WAYPOINT_ROLES : ['start', 'destination'];
}

/** The role of a waypoint that is added without a choice of role, as by a long press. */
export function getNextRole({ waypoints, isStartMissing }: Plan): WaypointRole {
  return waypoints.length === 0 || isStartMissing ? 'start' : 'destination';
}

/** In node mode a searched node is appended at once, as a pressed one is. */
export function isAppendedAtOnce({ planMode }: Plan, point: PlanPoint): boolean {
  return planMode === 'node' && point.nodeId !== null;
}

/** Where equal search results rank from. Numbers repeat, so node mode continues the plan. */
export function getSearchOrigin(plan: Plan, mapCenter: Position | undefined): Position | undefined {
  return (plan.planMode === 'node' ? plan.waypoints.at(-1) : undefined) ?? mapCenter;
}

export function toRequestedWaypoint({ lat, lon, nodeId, placeId }: PlanPoint): RequestedWaypoint {
  return { lat, lon, nodeId, placeId };
}

export function getRouteRequest({
  waypoints,
  planMode,
  routingMode,
  roundTrip,
}: Plan): RouteRequest {
  return {
    waypoints: waypoints.map(toRequestedWaypoint),
    planMode,
    routingMode,
    roundTrip,
  };
}

/** Equal for plans that have the same route. Null for a plan with too few points. */
export function getRequestKey(plan: Plan): string | null {
  return getMissingPointCount(plan) === 0 ? JSON.stringify(getRouteRequest(plan)) : null;
}
