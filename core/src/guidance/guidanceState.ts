import type { Maneuver } from '../api/generated';
import type { Stretch } from '../geometry/line';
import type { Position } from '../geometry/position';
import type { Detour } from './detour';
import type { FixFilter } from './locationFix';

/** `idle` lasts until the rider is at the start or has chosen how to get onto the route. */
export type RideStatus = 'idle' | 'active' | 'offRoute' | 'finished';

export type VoicePrompt =
  | {
      kind: 'maneuver';
      maneuver: Maneuver;
      /** Null when the maneuver is due now. */
      distanceM: number | null;
      followNodeNumber: number | null;
    }
  | { kind: 'start'; followNodeNumber: number | null }
  | { kind: 'bearing'; bearingDeg: number; distanceM: number }
  | { kind: 'offRoute' | 'newRoute' | 'backOnRoute' | 'wrongWay' | 'signalLost' | 'arrived' };

export interface RideRecord {
  /** The timestamp of the first fix on the ride. */
  startedAtMs: number | null;
  traveledM: number;
  /** Without breaks. */
  ridingTimeS: number;
  passedNodeNumbers: number[];
}

export interface RerouteAttempt {
  status: 'pending' | 'succeeded' | 'failed';
  origin: Position;
  /** The distance along the planned route at which the reroute ends. */
  rejoinM: number;
  /** The number of directly preceding attempts that failed. */
  failureCount: number;
}

export interface GuidanceState extends FixFilter {
  status: RideStatus;
  /** Along the track with `detour` inserted. */
  progressM: number;
  /** Stopovers up to this distance along the planned route are skipped. */
  skippedUntilM: number;
  isHeadingToStart: boolean;
  record: RideRecord;
  detour: Detour | null;
  reroute: RerouteAttempt | null;
  offRouteSinceMs: number | null;
  backwardsSinceMs: number | null;
  isWrongWay: boolean;
  /** False for a finished ride that the rider has ended early. */
  hasArrived: boolean;
  /** Stretches outside the matching window that the rider has been following. */
  followedStretches: Stretch[];
  /** Where and when `record.traveledM` last grew. */
  odometer: { position: Position; timestampMs: number } | null;
  /** The `distM` of the last maneuver that got an early prompt, and a prompt at the junction. */
  announced: { earlyM: number; dueM: number };
  /** What to say as a result of the latest transition. */
  prompts: VoicePrompt[];
}

export const NOTHING_ANNOUNCED = { earlyM: -1, dueM: -1 };

export function createGuidanceState(): GuidanceState {
  return {
    status: 'idle',
    progressM: 0,
    skippedUntilM: 0,
    isHeadingToStart: false,
    record: { startedAtMs: null, traveledM: 0, ridingTimeS: 0, passedNodeNumbers: [] },
    fix: null,
    outlier: null,
    isSignalWeak: false,
    detour: null,
    reroute: null,
    offRouteSinceMs: null,
    backwardsSinceMs: null,
    isWrongWay: false,
    hasArrived: false,
    followedStretches: [],
    odometer: null,
    announced: NOTHING_ANNOUNCED,
    prompts: [],
  };
}
