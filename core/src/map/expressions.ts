import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Interpolates between the values of `valuesByZoom`, whose keys are integer zooms. */
export function interpolateByZoom(
  valuesByZoom: Record<number, number | string>,
  base = 1,
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', base], ['zoom'], ...stops] as ExpressionSpecification;
}

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}
