import type { SocialProvider } from '@spokeway/core/account/accountActions';
import type { SocialLogin } from '@spokeway/core/account/socialLogin';
import type { ColorScheme } from '@spokeway/core/design/colors';
import type { DownloadServices } from '@spokeway/core/downloads/downloadServices';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import type { KeyValueStorage, ListableStorage } from '@spokeway/core/store/coreServices';
import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps, TextProps } from 'react-native';

import type { FileExchange } from './downloads/fileExchange';
import type { LocationService } from './location/locationService';
import type { ForegroundService, KeepAwake, Speech } from './rideServices';

export interface BuildSettings {
  apiUrl: string;
  mapboxAccessToken: string | null;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SocialLoginButtonProps {
  provider: SocialProvider;
  colorScheme: ColorScheme;
  onPress(): void;
}

/** The text primitives, which apply the font scale of the system's accessibility settings. */
export interface SystemText {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform {
  buildSettings: BuildSettings;
  connectivity: Connectivity;
  downloads: DownloadServices;
  fileExchange: FileExchange;
  foregroundService: ForegroundService;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
  keepAwake: KeepAwake;
  keyValueStorage: ListableStorage;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  /** Encrypted by the operating system. For tokens. */
  secureStorage: KeyValueStorage;
  socialLogin: SocialLogin;
  SocialLoginButton: ComponentType<SocialLoginButtonProps>;
  speech: Speech;
  systemText: SystemText;
}
