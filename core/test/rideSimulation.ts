import { getPositionAt, type MeasuredLine, measureLine } from '../src/geometry/line';
import { toCoordinate } from '../src/geometry/position';
import { advanceGuidance } from '../src/guidance/advanceGuidance';
import { createGuidanceState, type GuidanceState } from '../src/guidance/guidanceState';
import type { LocationFix } from '../src/guidance/locationFix';
import type { RideRoute } from '../src/guidance/ridePlan';
import { createTrack, getBearingAfter, type Track } from '../src/guidance/track';
import { offsetPosition } from './offsetPosition';
import { createPosition } from './routeBuilders';

/** Metres east and north of the test region's centre. */
export type Point = [eastM: number, northM: number];

export interface SimulatedFix extends LocationFix {
  /** Where the rider really is along the ridden line. */
  trueDistM: number;
}

interface SimulationOptions {
  speedMps?: number;
  /** The standard deviation of each axis. */
  noiseM?: number;
  /** How much of a fix's error carries over to the next, from 0 to 1. */
  noiseCorrelation?: number;
  hasHeading?: boolean;
  seed?: number;
  startMs?: number;
}

const HEADING_NOISE_DEG = 15;

export function createLineRoute(points: Point[], overrides: Partial<RideRoute> = {}): RideRoute {
  const coordinates = points.map(point => toCoordinate(createPosition(...point)));
  return { geometry: { type: 'LineString', coordinates }, ...overrides };
}

export function createLineTrack(...points: Point[]): Track {
  return createTrack(createLineRoute(points));
}

export function createFix(point: Point, timestampMs: number, overrides = {}): LocationFix {
  const motion = { accuracyM: 5, headingDeg: null, speedMps: null };
  return { ...createPosition(...point), ...motion, timestampMs, ...overrides };
}

/** Standard normal numbers: a Lehmer generator under the Box-Muller transform. */
function createGaussianGenerator(seed: number): () => number {
  let state = (seed * 7919 + 1) % 2_147_483_647;
  const getUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** One fix per second from the start of `line` to its end. */
export function simulateFixes(line: MeasuredLine, options: SimulationOptions = {}): SimulatedFix[] {
  const { speedMps = 5, noiseM = 0, noiseCorrelation = 0, hasHeading = true } = options;
  const getGaussian = createGaussianGenerator(options.seed ?? 1);
  const innovationM = noiseM * Math.sqrt(1 - noiseCorrelation ** 2);
  let [eastM, northM] = [0, 0];
  return Array.from({ length: Math.ceil(line.lengthM / speedMps) + 1 }, (_, index) => {
    const trueDistM = Math.min(index * speedMps, line.lengthM);
    eastM = eastM * noiseCorrelation + getGaussian() * innovationM;
    northM = northM * noiseCorrelation + getGaussian() * innovationM;
    const headingErrorDeg = noiseM > 0 ? getGaussian() * HEADING_NOISE_DEG : 0;
    const headingDeg = (getBearingAfter(line, trueDistM - 10) + headingErrorDeg + 360) % 360;
    return {
      ...offsetPosition(getPositionAt(line, trueDistM), eastM, northM),
      accuracyM: Math.max(noiseM, 5),
      headingDeg: hasHeading ? headingDeg : null,
      speedMps,
      timestampMs: (options.startMs ?? 0) + index * 1000,
      trueDistM,
    };
  });
}

export function simulatePath(points: Point[], options?: SimulationOptions): SimulatedFix[] {
  return simulateFixes(measureLine(createLineRoute(points).geometry.coordinates), options);
}

/** The state after each fix. */
export function replayFixes(
  track: Track,
  fixes: LocationFix[],
  initialState = createGuidanceState(),
): GuidanceState[] {
  let state = initialState;
  return fixes.map(fix => (state = advanceGuidance(track, state, fix)));
}
