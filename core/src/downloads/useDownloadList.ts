import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadDownloads, matchPendingDownloads } from './downloadActions';
import type { DownloadServices } from './downloadServices';
import { selectDownloads } from './downloadsSlice';

/** Reads the library. While online, it also matches the tracks that wait for the server. */
export function useDownloadList(services: DownloadServices, isOnline: boolean) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectDownloads);
  const [error, setError] = useState<unknown>();

  const refetch = useCallback(
    () =>
      dispatch(loadDownloads(services)).then(() => {
        setError(undefined);
        if (isOnline) {
          void dispatch(matchPendingDownloads(services));
        }
      }, setError),
    [dispatch, isOnline, services],
  );
  useEffect(() => void refetch(), [refetch]);

  return { items, error, refetch };
}
