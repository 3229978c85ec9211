import { Text, TextInput } from 'react-native';

import { createMemoryStorage } from '../../core/test/createTestStore';
import { createFakeDownloadServices } from '../../core/test/downloadBuilders';
import type { Platform } from '../src/platform/platform';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakeRideServices } from './fakeRideServices';
import { createFakeSocialLogin } from './fakeSocialLogin';
import { FakeSocialLoginButton } from './FakeSocialLoginButton';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setIsOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export function createFakePlatform() {
  return {
    ...createFakeRideServices(),
    buildSettings: { apiUrl: 'https://api.spokeway.test', mapboxAccessToken: null },
    connectivity: createFakeConnectivity(),
    downloads: createFakeDownloadServices(),
    fileExchange: createFakeFileExchange(),
    getLanguageTags: () => ['en-GB'],
    keyValueStorage: createMemoryStorage(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    secureStorage: createMemoryStorage(),
    socialLogin: createFakeSocialLogin(),
    SocialLoginButton: FakeSocialLoginButton,
    systemText: { Text, TextInput },
  } satisfies Platform;
}
