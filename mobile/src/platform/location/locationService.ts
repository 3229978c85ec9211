import type { LocationFix } from '@spokeway/core/guidance/locationFix';

export type { LocationFix };

export type LocationPermission = 'granted' | 'denied';

export type LocationFailure = 'denied' | 'unavailable';

export interface LocationService {
  /** Never prompts. Call it after `requestPermission`. */
  hasPermission(): Promise<boolean>;
  /** Prompts only while the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** Requests the permission, then waits for one fix. Never rejects. */
  getCurrentFix(): Promise<{ fix: LocationFix } | { failure: LocationFailure }>;
  /**
   * Delivers about one fix per second. Call it after `requestPermission` has granted.
   * Returns the function that stops.
   */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
