import type { LineString, Route, Tour, TourCard } from '../api/generated';

const ROUTE_LISTS = ['elevation', 'waypoints', 'nodes', 'maneuvers', 'sections', 'sights'] as const;

export function isLine(line: LineString | undefined): boolean {
  const coordinates = line?.coordinates;
  return Array.isArray(coordinates) && coordinates.length >= 2 && coordinates.every(Array.isArray);
}

/** Checks the fields that rendering a card dereferences. */
export function isTourCard(value: unknown): value is TourCard {
  const card = (value ?? {}) as Partial<TourCard>;
  return (
    [card.id, card.title, card.updatedAt].every(text => typeof text === 'string') &&
    Array.isArray(card.firstNodeNumbers) &&
    isLine(card.shape)
  );
}

/** Checks the fields that rendering a route dereferences. */
export function isRoute(value: unknown): value is Route {
  const route = (value ?? {}) as Partial<Route>;
  return isLine(route.geometry) && ROUTE_LISTS.every(name => Array.isArray(route[name]));
}

export function isTour(value: unknown): value is Tour {
  return isTourCard(value) && isRoute(value);
}
