import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type PlaceDetail, type Route, useComputeRouteQuery } from '../api/generated';
import {
  type BoundingBox,
  getBoundingBox,
  type Position,
  toCoordinate,
} from '../geometry/position';
import type { MapContent } from '../map/mapViewProps';
import { createRideRequest } from './routeToPlace';

interface MapDescription {
  content: MapContent;
  bounds: BoundingBox;
}

function describeRouteMap({ geometry: { coordinates }, waypoints }: Route): MapDescription {
  return { content: { routeLine: coordinates, waypoints }, bounds: getBoundingBox(coordinates) };
}

function describePlaceMap(place: PlaceDetail): MapDescription {
  // Beside `nodes`, the map would hide a place of low rank until a higher zoom.
  const routeNodes = place.nearestNode ? [place.nearestNode] : [];
  return {
    content: { routeNodes, places: [place], selection: place },
    bounds: getBoundingBox([place, ...routeNodes].map(toCoordinate)),
  };
}

/** The ride from `start` to `place`, and a map of it. Without a ride, the map shows the node. */
export function useRouteToPlace(start: Position | null, place: PlaceDetail) {
  const request = start && createRideRequest(start, place);
  const { currentData: route, error } = useComputeRouteQuery(request ?? skipToken);

  const map = useMemo(
    () => (route ? describeRouteMap(route) : describePlaceMap(place)),
    [place, route],
  );

  return { route, error, map, isAtPlace: start !== null && request === null };
}

export type RideToPlace = ReturnType<typeof useRouteToPlace>;
