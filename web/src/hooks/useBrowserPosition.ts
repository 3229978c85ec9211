import type { FixResult } from '@spokeway/core/places/riderPositionSlice';
import { type RiderPosition, useRiderPosition } from '@spokeway/core/places/useRiderPosition';

const LOCATION_TIMEOUT_MS = 15_000;

export function getBrowserFix(): Promise<FixResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ fix: { lat: coords.latitude, lon: coords.longitude } }),
      error =>
        resolve({ failure: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
    ),
  );
}

/** The position is unknown until the user asks for it. */
export function useBrowserPosition(): RiderPosition {
  return useRiderPosition(getBrowserFix);
}
