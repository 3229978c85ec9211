import { getDistanceM } from '../geometry/position';
import { getActiveTrack } from './detour';
import { type GuidanceState, NOTHING_ANNOUNCED, type VoicePrompt } from './guidanceState';
import { filterFix, type LocationFix } from './locationFix';
import {
  extendFollowedStretches,
  findFollowedM,
  limitAdvance,
  matchNearProgress,
  START_RADIUS_M,
} from './matching';
import { recordMovement } from './rideRecord';
import type { Track } from './track';
import { findFollowNodeNumber } from './upcoming';
import { announceManeuver } from './voicePrompts';

const OFF_ROUTE_DURATION_MS = 10_000;
const ARRIVAL_DISTANCE_M = 15;
const WRONG_WAY_DISTANCE_M = 60;
const WRONG_WAY_DURATION_MS = 3000;
const RIGHT_WAY_DISTANCE_M = 35;

/** The state after `fix`. Every rule is timed by fix timestamps, since background timers stall. */
export function advanceGuidance(
  planned: Track,
  previous: GuidanceState,
  fix: LocationFix,
): GuidanceState {
  const filtered = { ...previous, ...filterFix(previous, fix), prompts: [] };
  if (filtered.fix !== fix || fix === previous.fix || previous.status === 'finished') {
    return filtered;
  }
  const track = getActiveTrack(planned, previous.detour);
  const located = locateRider(track, previous, filtered, fix);
  if (located.status === 'idle') {
    return located;
  }
  const state = {
    ...located,
    ...recordMovement(track, previous, located, fix),
    prompts: listTransitionPrompts(track, previous, located),
  };
  if (state.offRouteSinceMs !== null || state.isWrongWay) {
    return state;
  }
  if (isAtEnd(track, state.progressM)) {
    return { ...state, status: 'finished', hasArrived: true, prompts: [{ kind: 'arrived' }] };
  }
  return { ...state, ...announceManeuver(track, state) };
}

function isAtEnd({ line }: Track, distM: number): boolean {
  return line.lengthM - distM <= ARRIVAL_DISTANCE_M;
}

function locateRider(
  track: Track,
  previous: GuidanceState,
  state: GuidanceState,
  fix: LocationFix,
): GuidanceState {
  const isAwayFromStart =
    state.status === 'idle' && getDistanceM(fix, track.line.positions[0]!) > START_RADIUS_M;
  const match = isAwayFromStart ? null : matchNearProgress(track, state, fix);
  const followedStretches =
    match && !state.isWrongWay ? [] : extendFollowedStretches(track, state, fix);
  const followedM = findFollowedM(followedStretches, state.progressM);

  if (followedM !== undefined) {
    const moved = { progressM: followedM, isWrongWay: false, announced: NOTHING_ANNOUNCED };
    return followLine(track, { ...state, ...moved, followedStretches: [] }, followedM, fix);
  }
  if (match) {
    const matchedM = limitAdvance(track, previous, fix, match.distM);
    return followLine(track, { ...state, followedStretches }, matchedM, fix);
  }
  if (isAwayFromStart) {
    return { ...state, followedStretches };
  }
  const offRouteSinceMs = state.offRouteSinceMs ?? fix.timestampMs;
  const isOffRoute =
    state.status === 'offRoute' || fix.timestampMs - offRouteSinceMs >= OFF_ROUTE_DURATION_MS;
  return {
    ...state,
    followedStretches,
    offRouteSinceMs,
    status: isOffRoute ? 'offRoute' : 'active',
  };
}

function followLine(track: Track, state: GuidanceState, matchedM: number, fix: LocationFix) {
  const next = { ...state, ...updateProgress(track, state, matchedM, fix) };
  return {
    ...next,
    status: 'active' as const,
    offRouteSinceMs: null,
    reroute: state.status === 'offRoute' ? null : state.reroute,
    isHeadingToStart: state.isHeadingToStart && next.progressM < (track.detourStretch?.endM ?? 0),
  };
}

/** Progress moves in one direction only, so that position noise does not make it oscillate. */
function updateProgress(track: Track, state: GuidanceState, matchedM: number, fix: LocationFix) {
  const { timestampMs } = fix;
  const { progressM } = state;
  if (state.isWrongWay) {
    const hasTurned = matchedM - progressM >= RIGHT_WAY_DISTANCE_M || isAtEnd(track, matchedM);
    return hasTurned
      ? { progressM: matchedM, isWrongWay: false, announced: NOTHING_ANNOUNCED }
      : { progressM: Math.min(progressM, matchedM) };
  }
  if (progressM - matchedM < WRONG_WAY_DISTANCE_M) {
    return { progressM: Math.max(progressM, matchedM), backwardsSinceMs: null };
  }
  const backwardsSinceMs = state.backwardsSinceMs ?? timestampMs;
  return timestampMs - backwardsSinceMs >= WRONG_WAY_DURATION_MS
    ? { progressM: matchedM, isWrongWay: true, backwardsSinceMs: null }
    : { backwardsSinceMs };
}

function listTransitionPrompts(
  track: Track,
  previous: GuidanceState,
  next: GuidanceState,
): VoicePrompt[] {
  if (next.status === 'offRoute') {
    return previous.status === 'offRoute' ? [] : [{ kind: 'offRoute' }];
  }
  if (next.isWrongWay && (!previous.isWrongWay || previous.status === 'offRoute')) {
    return [{ kind: 'wrongWay' }];
  }
  if (previous.status === 'offRoute' && previous.record.traveledM === 0) {
    return [{ kind: 'start', followNodeNumber: null }];
  }
  if (previous.status === 'offRoute') {
    const isOnDetour = next.progressM < (track.detourStretch?.endM ?? 0);
    return [{ kind: isOnDetour ? 'newRoute' : 'backOnRoute' }];
  }
  if (previous.odometer === null || (previous.isHeadingToStart && !next.isHeadingToStart)) {
    return [{ kind: 'start', followNodeNumber: findFollowNodeNumber(track, next.progressM) }];
  }
  return [];
}
