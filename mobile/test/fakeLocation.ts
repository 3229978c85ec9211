import type {
  LocationFailure,
  LocationFix,
  LocationPermission,
} from '../src/platform/location/locationService';

type Watcher = { onFix(fix: LocationFix): void; onFailure(failure: LocationFailure): void };

export function createFakeLocation() {
  const watchers = new Set<Watcher>();
  let latestFix: LocationFix | undefined;

  const location = {
    permission: 'granted' as LocationPermission,
    hasPermission: async () => location.permission === 'granted',
    getWatcherCount: () => watchers.size,
    requestPermission: async () => location.permission,
    async getCurrentFix() {
      if (location.permission === 'denied') {
        return { failure: 'denied' as const };
      }
      return latestFix ? { fix: latestFix } : { failure: 'unavailable' as const };
    },
    watchFixes(onFix: Watcher['onFix'], onFailure: Watcher['onFailure']) {
      const watcher = { onFix, onFailure };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    openSettings: jest.fn(async () => {}),
    emitFix(values: Pick<LocationFix, 'lat' | 'lon'> & Partial<LocationFix>) {
      const defaults = { accuracyM: 5, headingDeg: null, speedMps: null, timestampMs: Date.now() };
      const fix = { ...defaults, ...values };
      latestFix = fix;
      watchers.forEach(watcher => watcher.onFix(fix));
    },
  };
  return location;
}
