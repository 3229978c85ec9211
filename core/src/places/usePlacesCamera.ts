import { getBoundingBox, type Position, toCoordinate } from '../geometry/position';
import type { MapViewHandle } from '../map/mapViewProps';
import { finishLocating } from './riderPositionSlice';
import type { PlaceSearch } from './usePlaceSearch';
import { useAppDispatch } from '../store/hooks';
import { useEffect, useMemo, useRef } from 'react';

const NEARBY_ZOOM = 14;

/** Draws the rider on the map of places, and fits the camera to the results of a text search. */
export function usePlacesCamera(search: PlaceSearch, position: Position | null) {
  const dispatch = useAppDispatch();
  const mapRef = useRef<MapViewHandle>(null);
  const results = search.hasSearchText ? search.items : undefined;
  const resultBounds = useMemo(
    () => (results?.length ? getBoundingBox(results.map(toCoordinate)) : null),
    [results],
  );

  useEffect(() => {
    if (resultBounds) {
      mapRef.current?.fitBounds(resultBounds);
    }
  }, [resultBounds]);
  useEffect(() => {
    mapRef.current?.updateLiveContent({ rider: position && { ...position, headingDeg: null } });
  }, [position]);

  function showRider(center: Position) {
    dispatch(finishLocating({ fix: center }));
    mapRef.current?.moveCamera({ center, zoom: NEARBY_ZOOM });
  }

  return { mapRef, resultBounds, showRider };
}
