import type { Route } from '../api/generated';
import { getPositionAt, measureLine } from '../geometry/line';
import type { MapContent, MapRouteMarker } from '../map/mapViewProps';

type Section = Route['sections'][number];
type Obstacle = Pick<Section, 'startM' | 'endM'> & { kind: 'ferry' | 'steps' | 'pushing' };

/** One marker in the middle of each contiguous ferry, steps or pushing stretch. */
export function getRouteMarkers(route: Pick<Route, 'geometry' | 'sections'>): MapRouteMarker[] {
  const obstacles: Obstacle[] = [];
  for (const { wayType, startM, endM } of route.sections) {
    const previous = obstacles.at(-1);
    if (previous?.kind === wayType && previous.endM === startM) {
      previous.endM = endM;
    } else if (wayType === 'ferry' || wayType === 'steps' || wayType === 'pushing') {
      obstacles.push({ kind: wayType, startM, endM });
    }
  }
  const line = measureLine(route.geometry.coordinates);
  return obstacles.map(({ kind, startM, endM }) => ({
    kind,
    ...getPositionAt(line, (startM + endM) / 2),
  }));
}

/** Everything that a map draws for one route or tour. */
export function getRouteMapContent(
  route: Pick<Route, 'geometry' | 'sections' | 'nodes' | 'waypoints'>,
): MapContent {
  return {
    routeLine: route.geometry.coordinates,
    routeNodes: route.nodes,
    routeMarkers: getRouteMarkers(route),
    waypoints: route.waypoints,
  };
}
