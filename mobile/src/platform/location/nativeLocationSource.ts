import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LocationSource } from './createLocationService';
import type { LocationPermission } from './locationService';
import { restartSilentWatch } from './restartSilentWatch';

// The library's defaults, 100 m and 10 s, are too coarse for guidance.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 10_000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  // The library ignores true. During a ride, `nativeForegroundService` keeps the app running.
  enableBackgroundLocationUpdates: false,
  // 'auto' uses GPS alone on Android, which has no fix indoors or with the approximate permission.
  // Without Play services, the library falls back to GPS.
  locationProvider: 'playServices',
});

async function requestAndroidPermission(): Promise<LocationPermission> {
  // Since Android 12, a request for the fine location must include the coarse one.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

let iosPermission: LocationPermission | undefined;

/** On iOS the library calls back for its first request, and after that only for a change. */
async function waitForIosPermissionChange(): Promise<LocationPermission> {
  iosPermission = await new Promise<LocationPermission>(resolve =>
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('denied'),
    ),
  );
  void waitForIosPermissionChange();
  return iosPermission;
}

async function requestIosPermission(): Promise<LocationPermission> {
  const change = waitForIosPermissionChange();
  return iosPermission ?? change;
}

export const nativeLocationSource: LocationSource = {
  hasPermission: async () =>
    Platform.OS === 'ios'
      ? iosPermission === 'granted'
      : PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION'),
  requestPermission: Platform.OS === 'ios' ? requestIosPermission : requestAndroidPermission,
  openSettings: () => Linking.openSettings(),
  watchPosition: restartSilentWatch((onPosition, onError) => {
    const watchId = Geolocation.watchPosition(onPosition, onError, WATCH_OPTIONS);
    return () => Geolocation.clearWatch(watchId);
  }),
};
