import type { Feature, FeatureCollection } from 'geojson';

import type { Position } from '../../geometry/position';
import { getPlaceIcon } from '../../places/placeIcons';
import type {
  MapFeatureRef,
  MapNode,
  MapPlace,
  MapRouteMarker,
  MapWaypoint,
  RiderMarker,
} from '../mapViewProps';
import { getWaypointMarkerText } from '../waypointMarkerText';
import { collectFeatures, createPoint } from './features';
import { getMinZooms } from './thinning';

const NODE_THINNING = { spacingPx: 34, firstZoom: 8, lastZoom: 14 };
/** Filters see whole zooms, so the spacing on the screen is up to twice this. */
const ROUTE_NODE_THINNING = { spacingPx: 16, firstZoom: 6, lastZoom: 14 };
const WAYPOINT_THINNING = { ...ROUTE_NODE_THINNING, spacingPx: 26 };
const ROUTE_MARKER_THINNING = { spacingPx: 48, firstZoom: 9, lastZoom: 16 };
const PLACE_THINNING = { spacingPx: 64, firstZoom: 6, lastZoom: 16 };
/** Beside nodes, a place appears one zoom later for each step of rank below the maximum. */
const PLACE_RANKS = { maximum: 100, firstZoom: 9.5, perZoom: 14 };
const CHARACTER_WIDTH_PX = 8.4;

export interface DraggedWaypoint {
  index: number;
  position: Position;
}

interface Badge {
  position: Position;
  image: 'node' | 'route-node' | 'waypoint';
  text: string;
  minZoom: number;
  featureRef: MapFeatureRef;
}

/** A background, then one image per character: text would need glyphs from the server. */
function createBadge({ position, image, text, minZoom, featureRef }: Badge): Feature[] {
  const color = image === 'node' ? 'red' : 'white';
  const scale = text.length > 2 ? 2.2 / text.length : 1;
  const characters = [...text.toLowerCase()].map((character, index) =>
    createPoint(position, {
      image: `character-${color}-${character}`,
      offsetX: (index - (text.length - 1) / 2) * CHARACTER_WIDTH_PX,
      scale,
      minZoom,
    }),
  );
  return [
    createPoint(position, { image, offsetX: 0, scale: 1, minZoom, text, ...featureRef }),
    ...characters,
  ];
}

function createNodeBadges(nodes: MapNode[], image: Badge['image'], minZooms: number[]): Feature[] {
  return nodes.flatMap((node, index) =>
    createBadge({
      position: node,
      image,
      text: String(node.number),
      minZoom: minZooms[index]!,
      featureRef: { kind: 'node', id: node.id },
    }),
  );
}

export function buildNodeFeatures(nodes: MapNode[] = [], routeNodes: MapNode[] = []) {
  // Thinning ignores the route, so that a new route does not swap the badges elsewhere.
  const minZooms = getMinZooms(nodes, NODE_THINNING);
  const routeNodeIds = new Set(routeNodes.map(node => node.id));
  const isOffRoute = (_: unknown, index: number) => !routeNodeIds.has(nodes[index]!.id);
  return collectFeatures(
    createNodeBadges(nodes.filter(isOffRoute), 'node', minZooms.filter(isOffRoute)),
  );
}

export function buildRouteNodeFeatures(
  routeNodes: MapNode[] = [],
  waypoints: MapWaypoint[] = [],
): FeatureCollection {
  // The waypoints take precedence, because their badges are drawn on top.
  const minZooms = getMinZooms([...waypoints, ...routeNodes], ROUTE_NODE_THINNING);
  return collectFeatures(
    createNodeBadges(routeNodes, 'route-node', minZooms.slice(waypoints.length)),
  );
}

export function buildWaypointFeatures(
  waypoints: MapWaypoint[] = [],
  dragged?: DraggedWaypoint | null,
): FeatureCollection {
  const positions = waypoints.map((waypoint, index) =>
    dragged?.index === index ? dragged.position : waypoint,
  );
  const minZooms = getMinZooms(positions, WAYPOINT_THINNING);
  return collectFeatures(
    waypoints.flatMap(({ nodeNumber, role }, index) =>
      createBadge({
        position: positions[index]!,
        image: nodeNumber === null ? 'waypoint' : 'route-node',
        text: String(nodeNumber ?? getWaypointMarkerText(role, index)),
        // A stopover at a node thins out like the route's other nodes.
        minZoom: nodeNumber !== null && role === 'stop' ? minZooms[index]! : 0,
        featureRef: { kind: 'waypoint', index },
      }),
    ),
  );
}

/** A start at a node shows its number instead of "A", so it needs another mark. */
export function buildStartNodeFeatures(waypoints: MapWaypoint[] = []): FeatureCollection {
  return buildPositionFeatures(
    waypoints.find(({ role, nodeNumber }) => role === 'start' && nodeNumber !== null),
  );
}

export function buildPlaceFeatures(places: MapPlace[] = [], hasNodes: boolean): FeatureCollection {
  const rankedPlaces = [...places].sort((a, b) => b.rank - a.rank);
  const minZooms = getMinZooms(rankedPlaces, PLACE_THINNING);
  return collectFeatures(
    rankedPlaces.map((place, index) =>
      createPoint(place, {
        kind: 'place',
        id: place.id,
        name: place.name,
        image: `place-${getPlaceIcon(place.subcategory).icon}`,
        minZoom: Math.max(minZooms[index]!, hasNodes ? getMinZoomByRank(place.rank) : 0),
      }),
    ),
  );
}

function getMinZoomByRank(rank: number): number {
  const zoom = PLACE_RANKS.firstZoom + (PLACE_RANKS.maximum - rank) / PLACE_RANKS.perZoom;
  return Math.min(Math.round(zoom), PLACE_THINNING.lastZoom);
}

export function buildRouteMarkerFeatures(markers: MapRouteMarker[] = []): FeatureCollection {
  const minZooms = getMinZooms(markers, ROUTE_MARKER_THINNING);
  return collectFeatures(
    markers.map((marker, index) =>
      createPoint(marker, {
        image: `marker-${marker.kind}`,
        minZoom: marker.kind === 'closure' || marker.kind === 'ferry' ? 0 : minZooms[index],
      }),
    ),
  );
}

export function buildRiderFeatures(rider?: RiderMarker | null): FeatureCollection {
  if (!rider) {
    return collectFeatures([]);
  }
  const image = rider.headingDeg === null ? 'rider-dot' : 'rider-arrow';
  return collectFeatures([createPoint(rider, { image, headingDeg: rider.headingDeg ?? 0 })]);
}

export function buildPositionFeatures(position?: Position | null): FeatureCollection {
  return collectFeatures(position ? [createPoint(position, {})] : []);
}
