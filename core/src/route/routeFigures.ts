import type { Route } from '../api/generated';
import type { Formatters, Quantity } from '../format/createFormatters';

export const FIGURE_NAMES = ['distance', 'duration', 'ascent', 'descent'] as const;

/** A figure is null when the region has no elevation data. */
export function getRouteFigures(
  { getDistanceQuantity, getDurationQuantity, getElevationQuantity }: Formatters,
  route: Pick<Route, 'distanceM' | 'durationS' | 'ascentM' | 'descentM'>,
): Record<(typeof FIGURE_NAMES)[number], Quantity | null> {
  return {
    distance: getDistanceQuantity(route.distanceM),
    duration: getDurationQuantity(route.durationS),
    ascent: route.ascentM === null ? null : getElevationQuantity(route.ascentM),
    descent: route.descentM === null ? null : getElevationQuantity(route.descentM),
  };
}
