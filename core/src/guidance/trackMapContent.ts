import type { MapContent } from '../map/mapViewProps';
import type { Track } from './track';

export function getTrackMapContent({ coordinates, gaps, nodes, waypoints }: Track): MapContent {
  return { routeLine: coordinates, routeGaps: gaps, routeNodes: nodes, waypoints };
}
