import type { MapWaypoint } from './mapViewProps';

/** The text on the marker of a waypoint that is not a node: A, then 1, 2 …, then B. */
export function getWaypointMarkerText(role: MapWaypoint['role'], index: number): string {
  return { start: 'A', stop: String(index), destination: 'B' }[role];
}
