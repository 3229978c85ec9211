import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type PlaceDetail, useComputeRouteQuery } from '../api/generated';
import { getBoundingBox, type Position, toCoordinate } from '../geometry/position';
import type { MapContent } from '../map/mapViewProps';
import { createRideRequest } from './routeToPlace';

/** The ride from `start` to `place`, and a map of it. Without a ride, the map shows the node. */
export function useRouteToPlace(start: Position | null, place: PlaceDetail) {
  const request = start && createRideRequest(start, place);
  const { currentData: route, error } = useComputeRouteQuery(request ?? skipToken);

  const map = useMemo(() => {
    const nodes = place.nearestNode ? [place.nearestNode] : [];
    const content: MapContent = {
      nodes,
      places: [place],
      selection: place,
      routeLine: route?.geometry.coordinates,
      waypoints: route?.waypoints.slice(0, 1),
    };
    const context = route?.geometry.coordinates ?? nodes.map(toCoordinate);
    return { content, bounds: getBoundingBox([toCoordinate(place), ...context]) };
  }, [place, route]);

  return { route, error, map, isAtPlace: start !== null && request === null };
}
