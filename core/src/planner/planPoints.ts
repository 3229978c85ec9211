import type { NetworkNode, RouteWaypoint } from '../api/generated';
import type { Position } from '../geometry/position';
import type { PlanPoint } from './plan';

export interface NamedPlace extends Position {
  id: string;
  name: string;
}

export function createMapPoint({ lat, lon }: Position, label: string | null = null): PlanPoint {
  return { lat, lon, label, nodeId: null, nodeNumber: null, placeId: null };
}

export function createNodePoint(node: NetworkNode): PlanPoint {
  return { ...createMapPoint(node, node.city ?? ''), nodeId: node.id, nodeNumber: node.number };
}

export function createPlacePoint(place: NamedPlace): PlanPoint {
  return { ...createMapPoint(place, place.name), placeId: place.id };
}

export function createRoutePoint(waypoint: RouteWaypoint): PlanPoint {
  const { label, nodeId, nodeNumber, placeId } = waypoint;
  return { ...createMapPoint(waypoint, label), nodeId, nodeNumber, placeId };
}
