import type { Maneuver, RouteWaypoint } from '../api/generated';
import { getPositionAt } from '../geometry/line';
import type { RiderMarker } from '../map/mapViewProps';
import { getActiveTrack } from './detour';
import type { GuidanceState } from './guidanceState';
import { findNextStopover, getBearingToRoute } from './rerouting';
import { getAverageSpeedMps } from './rideRecord';
import { getStartOptions, type StartOptions } from './startOptions';
import { getBearingAfter, getRoadLengthM, type Track } from './track';
import { findNextManeuver, findNextNode, type NextNode } from './upcoming';
import { PLANNING_SPEED_MPS } from './voicePrompts';

/** From this distance on, the arrival time uses the rider's own average speed. */
const MIN_AVERAGED_DISTANCE_M = 2000;

export type Instruction =
  | { kind: 'locating' | 'wrongWay' }
  | ({ kind: 'chooseStart' } & StartOptions)
  | { kind: 'bearing'; bearingDeg: number; distanceM: number }
  | { kind: 'maneuver'; maneuver: Maneuver; distanceM: number; nextNode: NextNode | null };

/** Everything that the Navigation screen shows for one state. */
export interface RideOverview {
  instruction: Instruction;
  /** Whether a reroute leads to the planned route, and not merely past a skipped stopover. */
  isRejoining: boolean;
  nextStopover: RouteWaypoint | undefined;
  remainingM: number;
  /** Null until the ride has begun. */
  arrivalAtMs: number | null;
  rider: RiderMarker | null;
  /** The completed share of the track's line, from 0 to 1. */
  riddenFraction: number;
}

function getInstruction(planned: Track, track: Track, state: GuidanceState): Instruction {
  const { fix, progressM, status } = state;
  if (!fix) {
    return { kind: 'locating' };
  }
  if (status === 'idle') {
    return { kind: 'chooseStart', ...getStartOptions(planned, fix) };
  }
  if (status === 'offRoute') {
    return { kind: 'bearing', ...getBearingToRoute(planned, state, fix) };
  }
  if (state.isWrongWay) {
    return { kind: 'wrongWay' };
  }
  const maneuver = findNextManeuver(track, progressM);
  const endM = Math.max(maneuver.distM, progressM);
  return {
    kind: 'maneuver',
    maneuver,
    distanceM: getRoadLengthM(track, { startM: progressM, endM }),
    nextNode: findNextNode(track, maneuver.nodeNumber === null ? progressM : maneuver.distM),
  };
}

/** While the rider follows the line, the marker sits on it, which hides position noise. */
function getRider(track: Track, state: GuidanceState): RiderMarker | null {
  const { fix, progressM, status, offRouteSinceMs, backwardsSinceMs, isWrongWay } = state;
  if (status !== 'active' || offRouteSinceMs !== null || backwardsSinceMs !== null || isWrongWay) {
    return fix && { lat: fix.lat, lon: fix.lon, headingDeg: fix.headingDeg };
  }
  const headingDeg = getBearingAfter(track.line, progressM);
  return fix && { ...getPositionAt(track.line, progressM), headingDeg };
}

export function getRideOverview(planned: Track, state: GuidanceState): RideOverview {
  const { fix, progressM, record } = state;
  const track = getActiveTrack(planned, state.detour);
  const { lengthM } = track.line;
  const hasBegun = fix !== null && state.status !== 'idle';
  const remainingM = getRoadLengthM(track, { startM: progressM, endM: lengthM });
  const speedMps =
    record.traveledM >= MIN_AVERAGED_DISTANCE_M ? getAverageSpeedMps(record) : PLANNING_SPEED_MPS;
  return {
    instruction: getInstruction(planned, track, state),
    isRejoining:
      progressM < (track.detourStretch?.endM ?? 0) &&
      (state.isHeadingToStart || state.detour!.leaveM >= state.skippedUntilM),
    nextStopover:
      hasBegun && !state.isHeadingToStart ? findNextStopover(planned, state) : undefined,
    remainingM,
    arrivalAtMs: hasBegun ? fix.timestampMs + (remainingM / speedMps) * 1000 : null,
    rider: getRider(track, state),
    riddenFraction: lengthM > 0 ? progressM / lengthM : 0,
  };
}
