import { setLocationPermission } from '@spokeway/core/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useCallback, useEffect } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

const PERMISSION_POLL_INTERVAL_MS = 1000;

/** Requests the location permission when a ride starts, and notices a later grant in Settings. */
export function useRidePermission(isRiding: boolean) {
  const dispatch = useAppDispatch();
  const { location } = usePlatform();
  const permission = useAppSelector(state => state.guidance.locationPermission);

  useEffect(() => {
    if (isRiding && permission === 'unknown') {
      void location.requestPermission().then(result => dispatch(setLocationPermission(result)));
    }
  }, [dispatch, isRiding, location, permission]);

  // Not an app state listener: iOS can report the grant after the app has become active.
  useEffect(() => {
    if (!isRiding || permission !== 'denied') {
      return undefined;
    }
    const interval = setInterval(async () => {
      if (await location.hasPermission()) {
        dispatch(setLocationPermission('granted'));
      }
    }, PERMISSION_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isRiding, location, permission]);

  const reportDenial = useCallback(
    () => void dispatch(setLocationPermission('denied')),
    [dispatch],
  );
  return { isGranted: isRiding && permission === 'granted', reportDenial };
}
