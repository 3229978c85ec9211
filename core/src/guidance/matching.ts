import { getPositionAt, type Stretch } from '../geometry/line';
import { getDistanceM, type Position } from '../geometry/position';
import type { GuidanceState } from './guidanceState';
import type { LocationFix } from './locationFix';
import { findCheapest, listProjections, type Projection } from './projection';
import { findGap, getBearingAfter, getTurnAngleDeg, type Track } from './track';

export const OFF_ROUTE_DISTANCE_M = 40;
/** Within this distance of the start, the ride begins there. */
export const START_RADIUS_M = 150;

const WINDOW_MARGIN_M = 100;
/** The route between two positions is assumed to be at most this many times the straight line. */
const MAX_WINDING_FACTOR = 3;
const MAX_EXTRA_ADVANCE_M = 5;
const MAX_FIX_INTERVAL_S = 3;
const MAX_NOISE_M = 80;
// The cost of a candidate is its offset in metres, plus these.
const COST_PER_METER_AHEAD = 0.3;
const COST_PER_METER_BEHIND = 0.6;
const OPPOSITE_HEADING_COST = 30;
const MIN_OPPOSITE_DEG = 120;
/** Progress leaves the window only after the rider has followed another stretch this far. */
const MIN_FOLLOWED_M = 100;
const MAX_FOLLOWED_STEP_M = 60;

function listMatches(track: Track, position: Position, stretch: Stretch): Projection[] {
  return listProjections(track, position, stretch, OFF_ROUTE_DISTANCE_M);
}

/** The stretch that the rider can have reached since the last match. */
export function getReachableStretch(track: Track, progressM: number, position: Position): Stretch {
  const straightM = getDistanceM(getPositionAt(track.line, progressM), position);
  return {
    startM: progressM - WINDOW_MARGIN_M - straightM,
    endM: progressM + WINDOW_MARGIN_M + MAX_WINDING_FACTOR * straightM,
  };
}

function getMatchCost(track: Track, progressM: number, fix: LocationFix, match: Projection) {
  const aheadM = match.distM - progressM;
  const isOpposite =
    fix.headingDeg !== null &&
    Math.abs(getTurnAngleDeg(fix.headingDeg, getBearingAfter(track.line, match.distM))) >
      MIN_OPPOSITE_DEG;
  return (
    match.offsetM +
    Math.max(aheadM * COST_PER_METER_AHEAD, -aheadM * COST_PER_METER_BEHIND) +
    (isOpposite ? OPPOSITE_HEADING_COST : 0)
  );
}

/** Matches `fix` in a window around the progress, so that another pass of the line cannot win. */
export function matchNearProgress(track: Track, state: GuidanceState, fix: LocationFix) {
  const stretch = getReachableStretch(track, state.progressM, fix);
  if (state.isHeadingToStart) {
    stretch.endM = Math.min(stretch.endM, (track.detourStretch?.endM ?? 0) + START_RADIUS_M);
  }
  return findCheapest(listMatches(track, fix, stretch), match =>
    getMatchCost(track, state.progressM, fix, match),
  );
}

/** Keeps a noisy fix near a sharp bend from pulling the progress around that bend at once. */
export function limitAdvance(
  track: Track,
  previous: GuidanceState,
  fix: LocationFix,
  matchedM: number,
): number {
  const { progressM } = previous;
  const elapsedS = (fix.timestampMs - (previous.fix?.timestampMs ?? -Infinity)) / 1000;
  const straightM = getDistanceM(getPositionAt(track.line, progressM), fix);
  const wasFollowing =
    previous.odometer && previous.offRouteSinceMs === null && !previous.isWrongWay;
  if (!wasFollowing || elapsedS > MAX_FIX_INTERVAL_S || straightM > MAX_NOISE_M) {
    return matchedM;
  }
  // Android reports an unknown speed as 0.
  const reachM = fix.speedMps ? Math.min(straightM, fix.speedMps * elapsedS) : straightM;
  const limitM = progressM + reachM + MAX_EXTRA_ADVANCE_M;
  return findGap(track, limitM) ? matchedM : Math.min(matchedM, limitM);
}

/** Extends the stretches that the rider follows anywhere on the track, as after a shortcut. */
export function extendFollowedStretches(track: Track, state: GuidanceState, fix: LocationFix) {
  // The way to a loop's start often runs along its last part, which must not finish the ride.
  const isAtStart = state.progressM < START_RADIUS_M;
  const endM = isAtStart ? track.line.lengthM / 2 : track.line.lengthM;
  const matches = state.isHeadingToStart ? [] : listMatches(track, fix, { startM: 0, endM });
  return matches.map(({ distM }): Stretch => {
    const previous = findCheapest(state.followedStretches, item => Math.abs(item.endM - distM));
    const isContinued = previous && Math.abs(previous.endM - distM) <= MAX_FOLLOWED_STEP_M;
    return { startM: isContinued ? Math.min(previous.startM, distM) : distM, endM: distM };
  });
}

/** The distance along the track of a rider who has followed one of `stretches` far enough. */
export function findFollowedM(stretches: Stretch[], progressM: number): number | undefined {
  const confirmed = stretches.filter(({ startM, endM }) => endM - startM >= MIN_FOLLOWED_M);
  return findCheapest(confirmed, ({ endM }) => Math.abs(endM - progressM))?.endM;
}
