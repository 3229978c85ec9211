import type { RouteWaypoint } from '../api/generated';
import { getPositionAt, measureLine } from '../geometry/line';
import { getBearingDeg, getDistanceM, type Position } from '../geometry/position';
import { type Detour, getActiveTrack, toPlannedM } from './detour';
import { type GuidanceState, NOTHING_ANNOUNCED } from './guidanceState';
import { getReachableStretch } from './matching';
import { estimateOffsetM, findCheapest, listProjections } from './projection';
import type { RideRoute } from './ridePlan';
import { findGap, getBearingAfter, getTurnAngleDeg, MIN_U_TURN_DEG, type Track } from './track';

/** The rider must move this far before the next request. Each failure doubles it. */
const RETRY_DISTANCE_M = 100;
const MAX_RETRY_DISTANCE_M = 800;
/** The rejoin point lies this far beyond the nearest point, so that the reroute leads onwards. */
const REJOIN_LEAD_M = 150;
/** Of two passes at a similar distance from the rider, the earlier one is rejoined. */
const COST_PER_SKIPPED_METER = 0.2;
const MAX_EXTRA_OFFSET_M = 500;
const STOPOVER_RADIUS_M = 40;
const SAME_WAY_DISTANCE_M = 3;

/** The distance along the planned route up to which nothing is left to visit. */
function getCompletedM(planned: Track, state: GuidanceState): number {
  return Math.max(toPlannedM(planned, state.detour, state.progressM), state.skippedUntilM);
}

export function findNextStopover(planned: Track, state: GuidanceState): RouteWaypoint | undefined {
  const afterM = getCompletedM(planned, state) + STOPOVER_RADIUS_M;
  return planned.waypoints.find(({ role, distM }) => role === 'stop' && distM > afterM);
}

/** The distance along the planned route of the nearest point ahead, up to the next stopover. */
function findNearestAheadM(planned: Track, state: GuidanceState, position: Position): number {
  if (state.isHeadingToStart) {
    return 0;
  }
  const completedM = getCompletedM(planned, state);
  const startM = findGap(planned, completedM + STOPOVER_RADIUS_M)?.endM ?? completedM;
  const endM = Math.min(
    getReachableStretch(planned, startM, position).endM,
    findNextStopover(planned, state)?.distM ?? Infinity,
  );
  const maxOffsetM = estimateOffsetM(planned, position, { startM, endM });
  const nearest = findCheapest(
    listProjections(planned, position, { startM, endM }, maxOffsetM + MAX_EXTRA_OFFSET_M),
    ({ distM, offsetM }) => offsetM + (distM - startM) * COST_PER_SKIPPED_METER,
  );
  return nearest?.distM ?? startM;
}

function getRejoinLimitM(planned: Track, state: GuidanceState): number {
  const nextStopM = findNextStopover(planned, state)?.distM ?? planned.line.lengthM;
  return state.isHeadingToStart ? 0 : nextStopM;
}

/** Points to the start of the detour if there is one, else to the nearest point ahead. */
export function getBearingToRoute(planned: Track, state: GuidanceState, position: Position) {
  const target = state.detour
    ? getPositionAt(getActiveTrack(planned, state.detour).line, state.progressM)
    : getPositionAt(planned.line, findNearestAheadM(planned, state, position));
  return { bearingDeg: getBearingDeg(position, target), distanceM: getDistanceM(position, target) };
}

export function isRerouteDue({ status, reroute, fix }: GuidanceState): boolean {
  if (status !== 'offRoute' || !fix || reroute?.status === 'pending') {
    return false;
  }
  if (!reroute) {
    return true;
  }
  const retryM = Math.min(RETRY_DISTANCE_M * 2 ** reroute.failureCount, MAX_RETRY_DISTANCE_M);
  return getDistanceM(reroute.origin, fix) >= retryM;
}

/** Chooses the rejoin point. A rider who has left a detour is matched to the planned route again. */
export function beginReroute(
  planned: Track,
  state: GuidanceState,
  origin: Position,
): GuidanceState {
  const leadM = findNearestAheadM(planned, state, origin) + REJOIN_LEAD_M;
  const rejoinM = Math.min(findGap(planned, leadM)?.endM ?? leadM, getRejoinLimitM(planned, state));
  const failureCount = state.reroute?.status === 'failed' ? state.reroute.failureCount + 1 : 0;
  const reroute = { status: 'pending' as const, origin, rejoinM, failureCount };
  if (state.status !== 'offRoute' || !state.detour) {
    return { ...state, reroute, prompts: [] };
  }
  const progressM = toPlannedM(planned, state.detour, state.progressM);
  const onPlannedRoute = { progressM, detour: null, isWrongWay: false, followedStretches: [] };
  return { ...state, ...onPlannedRoute, announced: NOTHING_ANNOUNCED, reroute, prompts: [] };
}

/** Ends the detour early where it meets the route beyond `rejoinM`, which saves a U-turn. */
function createDetour(planned: Track, state: GuidanceState, route: RideRoute, rejoinM: number) {
  const line = measureLine(route.geometry.coordinates);
  const leaveM = toPlannedM(planned, state.detour, state.progressM);
  const endM = Math.min(rejoinM + line.lengthM, getRejoinLimitM(planned, state));
  for (const [index, position] of line.positions.entries()) {
    const lengthM = line.distancesM[index]!;
    const remainingM = line.lengthM - lengthM;
    const joints = listProjections(
      planned,
      position,
      { startM: rejoinM, endM },
      SAME_WAY_DISTANCE_M,
    );
    const joint = joints.find(({ distM }) => distM - rejoinM <= remainingM + SAME_WAY_DISTANCE_M);
    if (joint) {
      return { route, lengthM, leaveM, rejoinM: joint.distM } satisfies Detour;
    }
  }
  return { route, lengthM: line.lengthM, leaveM, rejoinM } satisfies Detour;
}

/** `route` leads from the origin of the pending attempt to its rejoin point. */
export function applyReroute(
  planned: Track,
  state: GuidanceState,
  route: RideRoute,
): GuidanceState {
  const reroute = { ...state.reroute!, status: 'succeeded' as const };
  const detour = createDetour(planned, state, route, reroute.rejoinM);
  const track = getActiveTrack(planned, detour);
  const progressM = track.detourStretch!.startM;
  const headingDeg = state.fix?.headingDeg ?? null;
  const isWrongWay =
    headingDeg !== null &&
    Math.abs(getTurnAngleDeg(headingDeg, getBearingAfter(track.line, progressM))) >= MIN_U_TURN_DEG;
  const onDetour = { detour, progressM, isWrongWay, followedStretches: [] };
  const kind = isWrongWay ? 'wrongWay' : 'newRoute';
  // Off route, the prompt follows when the rider reaches the detour.
  const prompts = state.status === 'offRoute' ? [] : [{ kind } as const];
  return { ...state, ...onDetour, announced: NOTHING_ANNOUNCED, reroute, prompts };
}

export function failReroute(planned: Track, state: GuidanceState): GuidanceState {
  const reroute = { ...state.reroute!, status: 'failed' as const };
  if (state.status !== 'offRoute' || !state.fix) {
    return { ...state, reroute, prompts: [] };
  }
  const bearing = getBearingToRoute(planned, state, state.fix);
  return { ...state, reroute, prompts: [{ kind: 'bearing', ...bearing }] };
}
