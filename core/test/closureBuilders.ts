import type { Closure, LineString } from '../src/api/generated';
import { toCoordinate } from '../src/geometry/position';
import { createPosition } from './routeBuilders';

/** Each point is `[eastM, northM]`. */
export function buildLine(...points: [number, number][]): LineString {
  const coordinates = points.map(point => toCoordinate(createPosition(...point)));
  return { type: 'LineString', coordinates };
}

/** By default in force, from 400 to 600 m east of the origin. */
export function buildClosure(overrides: Partial<Closure> = {}): Closure {
  return {
    id: 'closure-1',
    note: 'Bridge works',
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2100-01-01T00:00:00Z',
    coordinates: buildLine([400, 0], [600, 0]).coordinates,
    toleranceM: 15,
    ...overrides,
  };
}
