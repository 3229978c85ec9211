import { useState } from 'react';

import { type ListToursApiArg, useListTourCitiesQuery } from '../api/generated';
import { usePagedList } from '../api/usePagedList';

export type PublicKind = NonNullable<ListToursApiArg['kind']>;
type LengthBand = NonNullable<ListToursApiArg['length']>;

export const PUBLIC_KINDS: PublicKind[] = ['official', 'tip', 'community'];
export const LENGTH_BANDS: LengthBand[] = ['short', 'medium', 'long'];

export interface TourFilters {
  kind: PublicKind;
  searchText: string;
  length?: LengthBand;
  city?: string;
}

/** The tours that match `filters`, and the cities to choose from. The caller debounces the text. */
export function useFilteredTours(filters: TourFilters) {
  const { kind, length, city, searchText } = filters;
  const query = { kind, length, city, q: searchText || undefined };
  const source = usePagedList('listTours', query);
  const cities = useListTourCitiesQuery(kind).currentData?.items ?? [];

  return {
    source,
    /** Changes whenever `source` becomes another list. */
    listKey: JSON.stringify(query),
    /** The chosen city stays on offer in a segment that has no tour there. */
    cities: city && !cities.includes(city) ? [city, ...cities] : cities,
    isFiltered: Boolean(query.q || length || city),
  };
}

/** The filters of the Tours list, and the tours that match them. */
export function useTourSearch() {
  const [filters, setFilters] = useState<TourFilters>({ kind: 'official', searchText: '' });

  return {
    ...useFilteredTours(filters),
    filters,
    updateFilters: (changes: Partial<TourFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    resetFilters: (nextKind = filters.kind) => setFilters({ kind: nextKind, searchText: '' }),
  };
}

export type TourSearch = ReturnType<typeof useTourSearch>;
