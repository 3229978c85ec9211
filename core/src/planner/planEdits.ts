import { api, type Route, type Tour } from '../api/generated';
import type { Position } from '../geometry/position';
import type { AppThunk, RootState } from '../store/createStore';
import { findInsertionIndex } from './insertionIndex';
import {
  getNextRole,
  isSamePoint,
  MAX_WAYPOINT_COUNT,
  type Plan,
  type PlanMode,
  type PlanPoint,
  type WaypointRole,
} from './plan';
import { selectCurrentRoute, selectPlan } from './plannerSelectors';
import { createWaypoint, focusPlan, replacePlan, setWaypoints } from './plannerSlice';
import { createRoutePoint } from './planPoints';
import { admitPoint, convertWaypoints, type PlanningArea, type Rejection } from './waypointRules';

/** Returns null when the edit was applied. */
export type PlanEdit = AppThunk<Rejection | null>;

export type EditableTour = Route &
  Pick<Tour, 'id' | 'version' | 'isOwn' | 'planMode' | 'routingMode' | 'isRoundTrip'>;

function selectPlanningArea(state: RootState): PlanningArea {
  return {
    boundingBox: api.endpoints.getRegion.select()(state).data?.boundingBox,
    nodes: api.endpoints.listNodes.select()(state).data?.items,
  };
}

function isDuplicate(point: Position, neighbors: (Position | undefined)[]): boolean {
  return neighbors.some(neighbor => neighbor && isSamePoint(neighbor, point));
}

/**
 * Adds `point` in a role or at a list index. A new start or destination turns the previous one
 * into a stopover. `planMode` switches the plan's mode in the same step.
 */
export function addWaypoint(
  point: PlanPoint,
  placement?: WaypointRole | number,
  planMode?: PlanMode,
): PlanEdit {
  return (dispatch, getState) => {
    const state = getState();
    const plan = selectPlan(state);
    if (plan.waypoints.length >= MAX_WAYPOINT_COUNT) {
      return 'tooManyWaypoints';
    }
    const mode = planMode ?? plan.planMode;
    const admission = admitPoint(point, mode, selectPlanningArea(state));
    if ('rejection' in admission) {
      return admission.rejection;
    }
    const target = placement ?? getNextRole(plan);
    const index =
      typeof target === 'number'
        ? target
        : findInsertionIndex(plan, selectCurrentRoute(state), admission.point, target);
    if (isDuplicate(admission.point, [plan.waypoints[index - 1], plan.waypoints[index]])) {
      return 'duplicate';
    }
    const waypoints = [...plan.waypoints];
    waypoints.splice(index, 0, createWaypoint(admission.point));
    const isStartMissing = target === 'destination' || target === 'stop';
    dispatch(setWaypoints({ waypoints, planMode: mode, isStartMissing }));
    return null;
  };
}

/**
 * Adds a place that was chosen outside the Planner. Node mode would replace it with a node or
 * reject it, so the plan changes to door mode, which keeps every waypoint.
 */
export function addPlaceWaypoint(point: PlanPoint, role: WaypointRole): PlanEdit {
  return (dispatch, getState) => {
    const { planMode } = selectPlan(getState());
    const rejection = dispatch(addWaypoint(point, role, planMode === 'node' ? 'door' : planMode));
    dispatch(focusPlan());
    return rejection;
  };
}

export function moveWaypoint(index: number, point: PlanPoint): PlanEdit {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    const admission = admitPoint(point, plan.planMode, selectPlanningArea(getState()));
    if ('rejection' in admission) {
      return admission.rejection;
    }
    if (isDuplicate(admission.point, [plan.waypoints[index - 1], plan.waypoints[index + 1]])) {
      return 'duplicate';
    }
    const waypoints = [...plan.waypoints];
    waypoints.splice(index, 1, createWaypoint(admission.point));
    dispatch(setWaypoints({ waypoints }));
    return null;
  };
}

/** Moves the waypoint at `index` to the list index that `role` would have given it. */
export function changeWaypointRole(index: number, role: WaypointRole): AppThunk {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    const waypoint = plan.waypoints[index]!;
    const waypoints = plan.waypoints.filter(other => other !== waypoint);
    const newIndex = findInsertionIndex({ ...plan, waypoints }, null, waypoint, role);
    waypoints.splice(newIndex, 0, waypoint);
    dispatch(setWaypoints({ waypoints, isStartMissing: role !== 'start' }));
  };
}

/**
 * Returns the number of waypoints that `planMode` cannot keep. Unless that is 0 or the rider has
 * confirmed the loss, the plan stays unchanged.
 */
export function switchPlanMode(
  planMode: PlanMode,
  { isLossConfirmed = false } = {},
): AppThunk<number> {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    if (planMode === plan.planMode) {
      return 0;
    }
    const waypoints = convertWaypoints(plan.waypoints, planMode, selectPlanningArea(getState()));
    const lostCount = plan.waypoints.length - waypoints.length;
    if (lostCount === 0 || isLossConfirmed) {
      dispatch(setWaypoints({ waypoints, planMode }));
    }
    return lostCount;
  };
}

/** Replaces the plan with `tour`, whose stored route stays until a waypoint or mode changes. */
export function loadTour(tour: EditableTour): ReturnType<typeof replacePlan> {
  return replacePlan({
    points: tour.waypoints.map(createRoutePoint),
    planMode: tour.planMode,
    routingMode: tour.routingMode,
    roundTrip: tour.isRoundTrip,
    route: tour,
    sourceTour: { id: tour.id, version: tour.version, isOwn: tour.isOwn },
  });
}

/** Replaces the plan with the waypoints that reproduce `loop`. `start` keeps its own label. */
export function adoptLoop(
  loop: Route,
  start: PlanPoint,
  { planMode, routingMode }: Pick<Plan, 'planMode' | 'routingMode'>,
): ReturnType<typeof replacePlan> {
  const points = [start, ...loop.waypoints.slice(1).map(createRoutePoint)];
  return replacePlan({ points, planMode, routingMode, roundTrip: true, route: loop });
}
