import { useEffect } from 'react';

import { selectIsInForeground, selectIsOnline } from '../api/deviceSelectors';
import { api } from '../api/generated';
import type { Position } from '../geometry/position';
import { useAppSelector } from '../store/hooks';

const REFRESH_INTERVAL_MS = 60_000;

/** How long a closed monitor's last list remains available for "Live data unavailable". */
const BOARD_RETENTION_S = 3600;

const { useListDeparturesQuery, useListReachableStationsQuery } = api.enhanceEndpoints({
  endpoints: { listDepartures: { keepUnusedDataFor: BOARD_RETENTION_S } },
});

/** `updating`: the data is outdated, and its replacement is being loaded. */
export type LiveStatus = 'live' | 'updating' | 'unavailable';

export interface LiveQuery<Data> {
  /** The last reply, which a failed refresh keeps. */
  data: Data | undefined;
  error: unknown;
  status: LiveStatus;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryState<Data> extends Pick<LiveQuery<Data>, 'isFetching' | 'refetch'> {
  currentData?: Data;
  error?: unknown;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

/** Milliseconds between refreshes, or 0 while the screen is covered or the app is inactive. */
function usePollingInterval(isVisible: boolean): number {
  const isInForeground = useAppSelector(selectIsInForeground);
  return isVisible && isInForeground ? REFRESH_INTERVAL_MS : 0;
}

function useLiveQuery<Data>(query: QueryState<Data>, pollingInterval: number): LiveQuery<Data> {
  const { currentData, error, isFetching, refetch } = query;
  const { startedTimeStamp = 0, fulfilledTimeStamp = 0 } = query;
  const isOnline = useAppSelector(selectIsOnline);

  // Polling that resumes would first wait for a whole interval.
  useEffect(() => {
    if (pollingInterval > 0) {
      refetch();
    }
  }, [pollingInterval, refetch]);

  const isOutdated = startedTimeStamp - fulfilledTimeStamp > 2 * REFRESH_INTERVAL_MS;
  const onlineStatus = isFetching && isOutdated ? 'updating' : 'live';
  const status = error || !isOnline ? 'unavailable' : onlineStatus;
  return { data: currentData, error, status, isFetching, refetch };
}

/** The next departures of a stop. Give the caller `stopId` as its key. */
export function useDepartureBoard(stopId: string, isVisible: boolean) {
  const pollingInterval = usePollingInterval(isVisible);
  return useLiveQuery(useListDeparturesQuery(stopId, { pollingInterval }), pollingInterval);
}

/** The stations that are quickest to ride to from a position, with their next trains. */
export function useReachableStations({ lat, lon }: Position, isVisible: boolean) {
  const pollingInterval = usePollingInterval(isVisible);
  const query = useListReachableStationsQuery({ lat, lon }, { pollingInterval });
  return useLiveQuery(query, pollingInterval);
}
