import type { Place, RouteRequest } from '../api/generated';
import { getDistanceM, type Position } from '../geometry/position';

/** Within this distance of a place there is nothing left to ride. */
const AT_PLACE_DISTANCE_M = 30;

export type Destination = Pick<Place, 'id' | 'name' | 'subcategory' | 'lat' | 'lon'>;

/** The request behind "Ride here", or null if `start` is already at `place`. */
export function createRideRequest(start: Position, place: Destination): RouteRequest | null {
  if (getDistanceM(start, place) <= AT_PLACE_DISTANCE_M) {
    return null;
  }
  return {
    waypoints: [
      { lat: start.lat, lon: start.lon },
      { lat: place.lat, lon: place.lon, placeId: place.id },
    ],
    planMode: 'door',
    routingMode: 'convenient',
  };
}
