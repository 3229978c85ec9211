import { skipToken } from '@reduxjs/toolkit/query';

import { type Place, useListPlacesQuery } from '../api/generated';
import type { Position } from '../geometry/position';

export type Stop = Place & { stopId: string };

/** A stop, or the position to whose nearest stop it refers. */
export type StopReference = { stop: Stop } | { position: Position };

export function isStop(place: Place): place is Stop {
  return place.stopId !== null;
}

/** `stop` is undefined until it has loaded, and null if the region has none. */
export function useStop(reference: StopReference) {
  const position = 'position' in reference && reference.position;
  const { currentData, error, isFetching, refetch } = useListPlacesQuery(
    position
      ? { category: 'transitStop', lat: position.lat, lon: position.lon, limit: 1 }
      : skipToken,
  );
  const places: Place[] | undefined = currentData?.items;
  const nearestStop = places && (places.find(isStop) ?? null);
  return { stop: 'stop' in reference ? reference.stop : nearestStop, error, isFetching, refetch };
}
