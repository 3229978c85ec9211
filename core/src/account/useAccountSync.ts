import { useEffect } from 'react';

import { useGetProfileQuery } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from './accountSlice';
import { connectLiveUpdates } from './liveUpdates';
import { useRequestLanguage } from './useRequestLanguage';

/** Keeps the profile and the user's data current. A client calls it once, at its root. */
export function useAccountSync(apiUrl: string): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => selectUser(state)?.id);

  useGetProfileQuery(undefined, { skip: !userId });
  useRequestLanguage();
  useEffect(
    () => (userId ? connectLiveUpdates(dispatch, apiUrl) : undefined),
    [apiUrl, dispatch, userId],
  );
}
