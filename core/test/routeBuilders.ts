import type { NetworkNode, Region, Route, RouteRequest } from '../src/api/generated';
import { measureLine } from '../src/geometry/line';
import { METERS_PER_DEGREE, type Position, toCoordinate } from '../src/geometry/position';

const ORIGIN = { lat: 52, lon: 5 };

export const REGION: Region = {
  importId: 'import-1',
  name: 'Test region',
  timezone: 'Europe/Berlin',
  boundingBox: { west: 4.5, south: 51.5, east: 5.5, north: 52.5 },
  elevationAttribution: null,
  cityMap: null,
};

/** A position in metres from the centre of `REGION`. */
export function createPosition(eastM: number, northM = 0): Position {
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lon: ORIGIN.lon + eastM / METERS_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
  };
}

export function createNode(number: number, position: Position): NetworkNode {
  return { id: `node-${number}`, number, network: 'tourist', city: 'Testville', ...position };
}

/** A route of straight lines between the waypoints of `request`. */
export function createRoute(
  request: Pick<RouteRequest, 'waypoints' | 'roundTrip'>,
  overrides: Partial<Route> = {},
): Route {
  const { waypoints, roundTrip } = request;
  const coordinates = (roundTrip ? [...waypoints, waypoints[0]] : waypoints).map(toCoordinate);
  const { distancesM, lengthM } = measureLine(coordinates);
  const distanceM = Math.round(lengthM);
  return {
    geometry: { type: 'LineString', coordinates },
    distanceM,
    durationS: Math.round((distanceM / 15_000) * 3600),
    ascentM: 20,
    descentM: 0,
    elevation: [
      { distM: 0, eleM: 15 },
      { distM: distanceM, eleM: 35 },
    ],
    waypoints: waypoints.map(({ lat, lon, nodeId = null, placeId = null }, index) => ({
      role: index === 0 ? 'start' : index === coordinates.length - 1 ? 'destination' : 'stop',
      lat,
      lon,
      label: '',
      distM: Math.round(distancesM[index]),
      nodeId,
      nodeNumber: null,
      placeId,
    })),
    nodes: [],
    maneuvers: [],
    sections: [
      { startM: 0, endM: distanceM, wayType: 'bikePath', surface: 'paved', network: 'none' },
    ],
    sights: [],
    ...overrides,
  };
}
