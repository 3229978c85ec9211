import { DownloadLibrary } from '@spokeway/core/downloads/downloadLibrary';
import type { KeyValueStorage } from '@spokeway/core/store/coreServices';

import { createLocationService } from '../../mobile/src/platform/location/createLocationService';
import type { Connectivity, Platform } from '../../mobile/src/platform/platform';
import { createMapView } from '../../web/src/map/createMapView';
import { browserFileExchange, browserFileSystem } from './browserFiles';
import { browserSystemText } from './browserFontScale';
import { browserLocationSource } from './browserLocationSource';
import { browserRideServices } from './browserRideServices';
import { fakeOfflinePacks } from './fakeOfflinePacks';
import { fakeSocialLogin } from './fakeSocialLogin';
import { FakeSocialLoginButton } from './FakeSocialLoginButton';
import { exposeMap } from './previewMaps';
import { withRouteObserver, withSimulatedRide } from './simulator/rideSimulator';

function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const buildSettings = {
  apiUrl: import.meta.env.API_URL,
  mapboxAccessToken: import.meta.env.MAPBOX_ACCESS_TOKEN || null,
};

export const browserPlatform: Platform = {
  ...browserRideServices,
  buildSettings,
  connectivity: browserConnectivity,
  downloads: { library: new DownloadLibrary(browserFileSystem), packs: fakeOfflinePacks },
  fileExchange: browserFileExchange,
  getLanguageTags: () => navigator.languages,
  keyValueStorage: {
    ...createBrowserStorage(''),
    getAllKeys: async () => Object.keys(localStorage),
  },
  location: createLocationService(withSimulatedRide(browserLocationSource)),
  MapView: withRouteObserver(createMapView({ ...buildSettings, onMapCreated: exposeMap })),
  secureStorage: createBrowserStorage('keychain:'),
  socialLogin: fakeSocialLogin,
  SocialLoginButton: FakeSocialLoginButton,
  systemText: browserSystemText,
};
