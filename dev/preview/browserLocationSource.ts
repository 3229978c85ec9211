import type { LocationSource } from '../../mobile/src/platform/location/createLocationService';

const FIX_INTERVAL_MS = 1000;

export const browserLocationSource: LocationSource = {
  async hasPermission() {
    return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  },

  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt') {
      return state;
    }
    return new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      ),
    );
  },

  async openSettings() {
    window.alert('On a phone, this opens the settings of Spokeway.');
  },

  /** A browser reports only changes, so this repeats the last position as a GPS receiver does. */
  watchPosition(onPosition, onError) {
    let repeatInterval: number | undefined;
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        const publishPosition = () => onPosition({ coords, timestamp: Date.now() });
        window.clearInterval(repeatInterval);
        repeatInterval = window.setInterval(publishPosition, FIX_INTERVAL_MS);
        publishPosition();
      },
      error => {
        // Chromium reports an unavailable position before each emulated one.
        if (error.code === error.PERMISSION_DENIED) {
          onError(error);
        }
      },
    );
    return () => {
      window.clearInterval(repeatInterval);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
