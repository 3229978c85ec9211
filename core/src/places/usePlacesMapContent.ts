import { useMemo } from 'react';

import { type PlaceMarker, useListPlaceMarkersQuery } from '../api/generated';
import { matchesFilter, type PlaceFilter } from './placeFilter';
import type { PlaceSearch } from './usePlaceSearch';

/** The places to draw: the loaded results of a text search, or else all that match `filter`. */
export function usePlacesMapContent({ category, subcategory }: PlaceFilter, search: PlaceSearch) {
  const markers = useListPlaceMarkersQuery(undefined);
  const matches = useMemo(
    () => markers.data?.items.filter(place => matchesFilter(place, { category, subcategory })),
    [markers.data, category, subcategory],
  );
  const places: PlaceMarker[] | undefined = search.hasSearchText ? search.items : matches;
  const { error, refetch } = search.hasSearchText ? search : markers;
  return { places, error, refetch };
}
