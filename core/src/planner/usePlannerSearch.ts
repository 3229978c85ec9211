import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGeocodeQuery } from '../api/generated';
import type { Position } from '../geometry/position';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { createSearchCandidate, type WaypointCandidate } from './waypointCandidates';

const SEARCH_DEBOUNCE_MS = 150;

export interface PlannerSearch {
  status: 'idle' | 'loading' | 'results' | 'noMatch' | 'failed';
  candidates: WaypointCandidate[];
  /** `candidates` belong to an earlier text. */
  isStale: boolean;
  error: unknown;
  retry(): void;
}

/** Searches as the rider types. Previous results stay until the next ones arrive. */
export function usePlannerSearch(text: string, origin: Position | undefined): PlannerSearch {
  const { t } = useTranslation();
  const typedQuery = text.trim();
  const query = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useGeocodeQuery(
    query ? { q: query, lat: origin?.lat, lon: origin?.lon } : skipToken,
  );
  const results = typedQuery && query && !error ? data?.items : undefined;
  const candidates = useMemo(
    () => (results ?? []).map(result => createSearchCandidate(t, result)),
    [results, t],
  );
  const isStale = isFetching || query !== typedQuery;

  function getStatus(): PlannerSearch['status'] {
    if (!typedQuery) {
      return 'idle';
    }
    if (candidates.length > 0) {
      return 'results';
    }
    if (isStale) {
      return 'loading';
    }
    return error ? 'failed' : 'noMatch';
  }

  return {
    status: getStatus(),
    candidates,
    isStale,
    error,
    retry: () => void refetch(),
  };
}
