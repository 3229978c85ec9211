import { useEffect } from 'react';

const RETRY_DELAY_MS = 10_000;

interface QueryResult<Data> {
  data?: Data;
  isError: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

/** The data of a query that has no retry button. A failed request repeats until it succeeds. */
export function useRetriedData<Data>(query: QueryResult<Data>): Data | undefined {
  const { data, isError, isFetching, refetch } = query;

  useEffect(() => {
    if (!isError || isFetching) {
      return undefined;
    }
    const timer = setTimeout(refetch, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isError, isFetching, refetch]);

  return data;
}
