import type { TFunction } from 'i18next';

import type { Closure } from '../api/generated';
import type { Formatters } from '../format/createFormatters';
import type { RidePlan } from '../guidance/ridePlan';
import { getClosureStatus } from './closurePeriod';
import { findRouteClosures, type RouteClosure } from './routeClosures';

/** A closure that starts later than this is not met on a ride that starts now. */
const MAX_RIDE_DURATION_MS = 12 * 3600 * 1000;

function formatDateTime({ formatDate, formatTime }: Formatters, instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

export function getClosureWarning(
  t: TFunction,
  formatters: Formatters,
  { closure, distM }: RouteClosure,
  nowMs: number,
): string {
  const isPlanned = getClosureStatus(closure, nowMs) === 'planned';
  return t(isPlanned ? 'route.closure.planned' : 'route.closure.active', {
    distance: formatters.formatDistance(distM),
    start: formatDateTime(formatters, closure.startsAt),
    end: formatDateTime(formatters, closure.endsAt),
    note: closure.note,
  });
}

/** The warnings for a ride that starts at `nowMs`. */
export function listRideWarnings(
  t: TFunction,
  formatters: Formatters,
  { route, gaps }: RidePlan,
  closures: Closure[],
  nowMs: number,
): string[] {
  return findRouteClosures(route, closures, nowMs, gaps)
    .filter(({ closure }) => Date.parse(closure.startsAt) < nowMs + MAX_RIDE_DURATION_MS)
    .map(routeClosure => getClosureWarning(t, formatters, routeClosure, nowMs));
}
