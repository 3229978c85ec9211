import type { LocationSource } from './createLocationService';

export const WATCH_TIMEOUT_MS = 30_000;

type WatchPosition = LocationSource['watchPosition'];

/**
 * Restarts a watch that delivers no position for `WATCH_TIMEOUT_MS`. A watch stays silent for good
 * if it started while Android's location was switched off, or if iOS paused it during a break.
 */
export function restartSilentWatch(watchPosition: WatchPosition): WatchPosition {
  return (onPosition, onError) => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let stopWatch = startWatch();

    function scheduleRestart() {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        stopWatch();
        stopWatch = startWatch();
      }, WATCH_TIMEOUT_MS);
    }

    function startWatch() {
      scheduleRestart();
      return watchPosition(position => {
        scheduleRestart();
        onPosition(position);
      }, onError);
    }

    return () => {
      clearTimeout(timeout);
      stopWatch();
    };
  };
}
