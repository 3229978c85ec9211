import { useEffect } from 'react';

import { selectIsSignedIn } from '../account/accountSlice';
import { useListSavedTourVersionsQuery } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openTourStorage } from './tourListeners';

/** Keeps the user's own tours and favourites on the device. A client calls it once, at its root. */
export function useSavedToursSync(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => void dispatch(openTourStorage()), [dispatch]);
  useListSavedTourVersionsQuery(undefined, { skip: !isSignedIn });
}
