import type { Route } from '../api/generated';
import { measureLine } from '../geometry/line';
import { getDistanceM, type Position } from '../geometry/position';
import type { Plan, WaypointRole } from './plan';

function findIndexOfMinimum(values: number[]): number {
  return values.reduce((best, value, index) => (value < values[best]! ? index : best), 0);
}

/** The index of the segment of `positions` that is lengthened least by a visit to `via`. */
function findCheapestSegmentIndex(positions: Position[], via: Position): number {
  const detoursM = positions.slice(1).map((to, index) => {
    const from = positions[index]!;
    return getDistanceM(from, via) + getDistanceM(via, to) - getDistanceM(from, to);
  });
  return findIndexOfMinimum(detoursM);
}

/** The waypoint index that puts a stopover into the leg of `route` that passes `position`. */
export function findLegInsertionIndex(route: Route, position: Position): number {
  const line = measureLine(route.geometry.coordinates);
  const segmentIndex = findCheapestSegmentIndex(line.positions, position);
  const distM = (line.distancesM[segmentIndex]! + line.distancesM[segmentIndex + 1]!) / 2;
  const passedCount = route.waypoints.filter(
    waypoint => waypoint.role !== 'destination' && waypoint.distM <= distM,
  ).length;
  return Math.max(passedCount, 1);
}

/** `route` is the plan's current route, or null while it has none. */
export function findInsertionIndex(
  plan: Plan,
  route: Route | null,
  position: Position,
  role: WaypointRole,
): number {
  const { waypoints } = plan;
  if (role === 'start' || (role === 'stop' && plan.isStartMissing)) {
    return 0;
  }
  if (role === 'destination' || waypoints.length < 2) {
    return waypoints.length;
  }
  if (route) {
    return findLegInsertionIndex(route, position);
  }
  const legEnds = plan.roundTrip ? [...waypoints, waypoints[0]!] : waypoints;
  return findCheapestSegmentIndex(legEnds, position) + 1;
}
