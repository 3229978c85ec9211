import type { LocationFailure, LocationFix, LocationService } from './locationService';

const FIX_TIMEOUT_MS = 15_000;
/** A watch can start with a cached fix of any age. Later fixes pass, as the clock may be wrong. */
const MAX_FIRST_FIX_AGE_MS = 120_000;
const PERMISSION_DENIED_CODE = 1;

/** A position in the shape of the W3C Geolocation API. */
export interface RawPosition {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    heading: number | null;
    speed: number | null;
  };
  timestamp: number;
}

export interface LocationSource extends Pick<
  LocationService,
  'hasPermission' | 'requestPermission' | 'openSettings'
> {
  /** Returns the function that stops. At most one watch runs at a time. */
  watchPosition(
    onPosition: (position: RawPosition) => void,
    onError: (error: { code: number }) => void,
  ): () => void;
}

interface Watcher {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

function toLocationFix({ coords, timestamp }: RawPosition): LocationFix {
  // An unknown heading or speed is -1 on iOS and 0 on Android.
  const { heading, speed } = coords;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    headingDeg: heading !== null && heading > 0 ? heading : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    timestampMs: timestamp,
  };
}

/**
 * Serves all watchers from one watch. The geolocation library reuses the ids of overlapping
 * watches, and on iOS its `getCurrentPosition` ends a running watch.
 */
function createSharedWatch(source: LocationSource): LocationService['watchFixes'] {
  const watchers = new Set<Watcher>();
  let stopWatch: (() => void) | undefined;
  let isFirstPosition = true;

  function publishPosition(position: RawPosition) {
    const isStale = isFirstPosition && Date.now() - position.timestamp > MAX_FIRST_FIX_AGE_MS;
    isFirstPosition = false;
    if (!isStale) {
      const fix = toLocationFix(position);
      watchers.forEach(watcher => watcher.onFix(fix));
    }
  }

  function publishError({ code }: { code: number }) {
    const failure = code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable';
    watchers.forEach(watcher => watcher.onFailure(failure));
  }

  return (onFix, onFailure) => {
    const watcher = { onFix, onFailure };
    watchers.add(watcher);
    stopWatch ??= source.watchPosition(publishPosition, publishError);
    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) {
        stopWatch?.();
        stopWatch = undefined;
        isFirstPosition = true;
      }
    };
  };
}

export function createLocationService(source: LocationSource): LocationService {
  const { hasPermission, requestPermission, openSettings } = source;
  const watchFixes = createSharedWatch(source);

  async function getCurrentFix(): ReturnType<LocationService['getCurrentFix']> {
    if ((await requestPermission()) === 'denied') {
      return { failure: 'denied' };
    }
    return new Promise(resolve => {
      const timeout = setTimeout(() => settleRequest({ failure: 'unavailable' }), FIX_TIMEOUT_MS);
      const stopWatching = watchFixes(
        fix => settleRequest({ fix }),
        failure => {
          // Both systems also report 'unavailable' while they search for the first fix.
          if (failure === 'denied') {
            settleRequest({ failure });
          }
        },
      );
      function settleRequest(result: Parameters<typeof resolve>[0]) {
        clearTimeout(timeout);
        stopWatching();
        resolve(result);
      }
    });
  }

  return { getCurrentFix, hasPermission, openSettings, requestPermission, watchFixes };
}
