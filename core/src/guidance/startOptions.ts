import { getDistanceM, type Position } from '../geometry/position';
import type { GuidanceState } from './guidanceState';
import { OFF_ROUTE_DISTANCE_M, START_RADIUS_M } from './matching';
import { findCheapest, listProjections, type Projection } from './projection';
import { isRoundTrip } from './rotateRoundTrip';
import type { Track } from './track';

/** Of two passes along one way, the earlier one is joined. */
const COST_PER_SKIPPED_METER = 0.001;

export interface StartOptions {
  distanceToStartM: number;
  /** The nearest point of the route. Null when that is one of its ends. */
  joinPoint: Projection | null;
  isRoundTrip: boolean;
}

/** How a rider who is not at the start can begin. */
export function getStartOptions(planned: Track, position: Position): StartOptions {
  const { positions, lengthM } = planned.line;
  const nearest = findCheapest(
    listProjections(planned, position, { startM: 0, endM: lengthM }),
    ({ distM, offsetM }) => offsetM + distM * COST_PER_SKIPPED_METER,
  );
  const isInner = nearest && Math.min(nearest.distM, lengthM - nearest.distM) > START_RADIUS_M;
  return {
    distanceToStartM: getDistanceM(position, positions[0]!),
    joinPoint: isInner ? nearest : null,
    isRoundTrip: isRoundTrip(planned),
  };
}

export function headToStart(state: GuidanceState): GuidanceState {
  return { ...state, status: 'offRoute', isHeadingToStart: true, prompts: [] };
}

export function joinRoute(state: GuidanceState, { distM, offsetM }: Projection): GuidanceState {
  const status = offsetM <= OFF_ROUTE_DISTANCE_M ? 'active' : 'offRoute';
  return { ...state, status, progressM: distM, prompts: [] };
}
