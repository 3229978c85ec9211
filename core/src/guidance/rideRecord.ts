import { getDistanceM } from '../geometry/position';
import type { GuidanceState, RideRecord } from './guidanceState';
import { isReachable, type LocationFix } from './locationFix';
import { getRoadLengthM, type Track } from './track';

/** Beside the route, a step must exceed the position error, or standing would add distance. */
const MIN_STEP_M = 20;
const MIN_STEP_PER_ACCURACY = 4;
/** Progress beyond this bound on the straight line is a jump, not a ridden stretch. */
const MAX_WINDING_FACTOR = 2;
const MAX_WINDING_MARGIN_M = 60;
/** Time beyond what this speed needs for a step is a break. */
export const MIN_RIDING_SPEED_MPS = 1;
const NODE_RADIUS_M = 40;

type Odometry = Pick<GuidanceState, 'record' | 'odometer'>;

/** Adds the movement from `previous` to `next`, the state after `fix`, to the ride's record. */
export function recordMovement(
  track: Track,
  previous: GuidanceState,
  next: GuidanceState,
  fix: LocationFix,
): Odometry {
  const { record, odometer } = previous;
  const movedOdometer = { position: fix, timestampMs: fix.timestampMs };
  const straightM = odometer ? getDistanceM(odometer.position, fix) : 0;
  const alongM = getRoadLengthM(track, {
    startM: Math.min(previous.progressM, next.progressM),
    endM: Math.max(previous.progressM, next.progressM),
  });
  const isOnLine = next.offRouteSinceMs === null;
  const isAlongLine = isOnLine && alongM <= straightM * MAX_WINDING_FACTOR + MAX_WINDING_MARGIN_M;
  const passedNodeNumbers = isOnLine
    ? appendPassedNodes(track, previous, next, isAlongLine)
    : record.passedNodeNumbers;

  if (!odometer || !previous.fix || !isReachable(previous.fix, fix)) {
    const startedAtMs = record.startedAtMs ?? fix.timestampMs;
    return { record: { ...record, startedAtMs, passedNodeNumbers }, odometer: movedOdometer };
  }
  const minStepM = Math.max(MIN_STEP_M, fix.accuracyM * MIN_STEP_PER_ACCURACY);
  const stepM = isAlongLine ? alongM : straightM >= minStepM ? straightM : 0;
  const elapsedS = (fix.timestampMs - odometer.timestampMs) / 1000;
  return {
    record: {
      ...record,
      traveledM: record.traveledM + stepM,
      ridingTimeS: record.ridingTimeS + Math.min(elapsedS, stepM / MIN_RIDING_SPEED_MPS),
      passedNodeNumbers,
    },
    odometer: stepM > 0 ? movedOdometer : odometer,
  };
}

function appendPassedNodes(
  track: Track,
  previous: GuidanceState,
  next: GuidanceState,
  isAlongLine: boolean,
): number[] {
  const { passedNodeNumbers } = previous.record;
  const isContinued = isAlongLine && previous.odometer !== null;
  const startM = isContinued
    ? previous.progressM + NODE_RADIUS_M
    : next.progressM - 2 * NODE_RADIUS_M;
  const endM = next.progressM + NODE_RADIUS_M;
  const numbers = track.nodes
    .filter(({ distM }) => startM < distM && distM <= endM)
    .map(node => node.number)
    .filter(number => isContinued || number !== passedNodeNumbers.at(-1));
  return numbers.length > 0 ? [...passedNodeNumbers, ...numbers] : passedNodeNumbers;
}

export function getAverageSpeedMps({ traveledM, ridingTimeS }: RideRecord): number {
  return ridingTimeS > 0 ? traveledM / ridingTimeS : 0;
}
