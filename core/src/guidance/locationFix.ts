import { getDistanceM, type Position } from '../geometry/position';

export interface LocationFix extends Position {
  accuracyM: number;
  /** Null while the device is stationary or does not know it. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}

/** A less accurate fix cannot tell whether the rider is within 40 m of the route. */
const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 30;
const MAX_POSITION_ERROR_M = 100;

export interface FixFilter {
  /** The latest accepted fix. */
  fix: LocationFix | null;
  /** The latest fix, if it was implausibly far from `fix`. */
  outlier: LocationFix | null;
  isSignalWeak: boolean;
}

export function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  return getDistanceM(from, to) <= MAX_POSITION_ERROR_M + MAX_SPEED_MPS * elapsedS;
}

/** The result's `fix` is `candidate` if that is accepted. Two outliers that agree are accepted. */
export function filterFix({ fix, outlier, isSignalWeak }: FixFilter, candidate: LocationFix) {
  const latestFix = outlier ?? fix;
  if (latestFix && candidate.timestampMs <= latestFix.timestampMs) {
    return { fix, outlier, isSignalWeak };
  }
  if (candidate.accuracyM > MAX_ACCURACY_M) {
    return { fix, outlier, isSignalWeak: true };
  }
  if (!fix || isReachable(fix, candidate) || (outlier && isReachable(outlier, candidate))) {
    return { fix: candidate, outlier: null, isSignalWeak: false };
  }
  return { fix, outlier: candidate, isSignalWeak };
}
