import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { DownloadLibrary } from '@spokeway/core/downloads/downloadLibrary';
import { Text, TextInput } from 'react-native';
import { getLocales } from 'react-native-localize';

import { buildSettings } from './buildSettings';
import { createOfflinePacks } from './downloads/createOfflinePacks';
import { nativeFileExchange } from './downloads/nativeFileExchange';
import { nativeFileSystem } from './downloads/nativeFileSystem';
import { keychainStorage } from './keychainStorage';
import { createLocationService } from './location/createLocationService';
import { nativeLocationSource } from './location/nativeLocationSource';
import { createMapView } from './map/createMapView';
import { nativeForegroundService, nativeKeepAwake, nativeSpeech } from './nativeRideServices';
import { nativeSocialLogin } from './nativeSocialLogin';
import { NativeSocialLoginButton } from './NativeSocialLoginButton';
import type { Platform } from './platform';
import { splitLargeValues } from './splitLargeValues';

// The default reachability check would contact a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativePlatform: Platform = {
  buildSettings,
  connectivity: {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  foregroundService: nativeForegroundService,
  downloads: {
    library: new DownloadLibrary(nativeFileSystem),
    packs: createOfflinePacks(buildSettings),
  },
  fileExchange: nativeFileExchange,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  keepAwake: nativeKeepAwake,
  keyValueStorage: splitLargeValues(createAsyncStorage('spokeway')),
  location: createLocationService(nativeLocationSource),
  MapView: createMapView(buildSettings),
  secureStorage: keychainStorage,
  socialLogin: nativeSocialLogin,
  SocialLoginButton: NativeSocialLoginButton,
  speech: nativeSpeech,
  systemText: { Text, TextInput },
};
