import type { Closure } from '../api/generated';
import { getPositionAt, measureLine, type Stretch } from '../geometry/line';
import { listProjections, type Projection } from '../guidance/projection';
import type { RideRoute } from '../guidance/ridePlan';
import { createTrack, type Track } from '../guidance/track';
import { getClosureStatus } from './closurePeriod';

const MAX_SAMPLE_INTERVAL_M = 5;
/** As on the server, a shorter overlap is a closure that ends just past a junction. */
const MIN_OVERLAP_M = 10;
/** Per metre of the closure. A route that crosses it or forks off from it exceeds these. */
const MAX_SIDEWAYS_DRIFT = 0.15;
const MIN_PROGRESS = 0.8;

export interface RouteClosure {
  closure: Closure;
  /** Where the route first runs on the closed way. */
  distM: number;
}

function isParallelStep(from: Projection, to: Projection, intervalM: number): boolean {
  const progress = Math.abs(to.distM - from.distM) / intervalM;
  const drift = Math.abs(to.offsetM - from.offsetM) / intervalM;
  // A larger progress is a jump to another pass of the route.
  return progress >= MIN_PROGRESS && progress <= 1 / MIN_PROGRESS && drift <= MAX_SIDEWAYS_DRIFT;
}

/** The distance along `track` at which it first runs along the closure, or null. */
function findOverlapStartM(track: Track, { coordinates, toleranceM }: Closure): number | null {
  const line = measureLine(coordinates);
  const wholeTrack = { startM: 0, endM: track.line.lengthM };
  const project = (distM: number, maxOffsetM: number) =>
    listProjections(track, getPositionAt(line, distM), wholeTrack, maxOffsetM);
  if (project(line.lengthM / 2, line.lengthM / 2 + toleranceM).length === 0) {
    return null;
  }

  const stepCount = Math.ceil(line.lengthM / MAX_SAMPLE_INTERVAL_M);
  const intervalM = line.lengthM / stepCount;
  const samples = Array.from({ length: stepCount + 1 }, (_, index) =>
    project(index * intervalM, toleranceM),
  );
  const stepStartsM = samples.slice(1).flatMap((projections, index) => {
    const previous = samples[index]!;
    const match = projections.find(to =>
      previous.some(from => isParallelStep(from, to, intervalM)),
    );
    return match ? [match.distM] : [];
  });
  const overlapM = stepStartsM.length * intervalM;
  return overlapM >= Math.min(MIN_OVERLAP_M, line.lengthM / 2) ? Math.min(...stepStartsM) : null;
}

/** The closures that have not ended and that `route` runs along, in riding order. */
export function findRouteClosures(
  { geometry }: Pick<RideRoute, 'geometry'>,
  closures: Closure[],
  nowMs: number,
  gaps?: Stretch[],
): RouteClosure[] {
  const current = closures.filter(closure => getClosureStatus(closure, nowMs) !== 'ended');
  if (current.length === 0) {
    return [];
  }
  const track = createTrack({ geometry }, gaps);
  return current
    .flatMap(closure => {
      const distM = findOverlapStartM(track, closure);
      return distM === null ? [] : [{ closure, distM }];
    })
    .sort((first, second) => first.distM - second.distM);
}
