import { toPlannedM } from './detour';
import { createGuidanceState, type GuidanceState, type RideStatus } from './guidanceState';
import type { Track } from './track';

/** Progress is written to storage in steps of this size. */
const STORAGE_INTERVAL_M = 50;

/** What survives the end of the app's process. Its `tourId` is stored once, in the `RidePlan`. */
export interface NavSession {
  state: RideStatus;
  /** The time of the first fix on the ride, in ISO 8601. */
  startedAt: string | null;
  traveledM: number;
  ridingTimeS: number;
  passedNodeNumbers: number[];
  /** Along the planned route, since a detour is not stored. */
  progressM: number;
  skippedUntilM: number;
  isHeadingToStart: boolean;
}

export type RideProgress = Pick<
  GuidanceState,
  'status' | 'progressM' | 'skippedUntilM' | 'isHeadingToStart' | 'record'
>;

export function createNavSession(progress: RideProgress): NavSession {
  const { status, progressM, skippedUntilM, isHeadingToStart } = progress;
  const { startedAtMs, ...totals } = progress.record;
  const startedAt = startedAtMs === null ? null : new Date(startedAtMs).toISOString();
  return { state: status, startedAt, ...totals, progressM, skippedUntilM, isHeadingToStart };
}

export function restoreGuidanceState(session: NavSession): GuidanceState {
  const { state, startedAt, traveledM, ridingTimeS, passedNodeNumbers, ...progress } = session;
  const startedAtMs = startedAt === null ? null : Date.parse(startedAt);
  const record = { startedAtMs, traveledM, ridingTimeS, passedNodeNumbers };
  return { ...createGuidanceState(), ...progress, status: state, record };
}

/** Returns `stored` itself while it is close to `ride`, which spares a write. Null once finished. */
export function updateNavSession(
  planned: Track,
  ride: GuidanceState,
  stored: NavSession | null,
): NavSession | null {
  if (ride.status === 'finished') {
    return null;
  }
  const progressM = toPlannedM(planned, ride.detour, ride.progressM);
  const isCurrent =
    stored?.state === ride.status &&
    stored.skippedUntilM === ride.skippedUntilM &&
    Math.abs(progressM - stored.progressM) < STORAGE_INTERVAL_M &&
    ride.record.traveledM - stored.traveledM < STORAGE_INTERVAL_M;
  return isCurrent ? stored : createNavSession({ ...ride, progressM });
}
