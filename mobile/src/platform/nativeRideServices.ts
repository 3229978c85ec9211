import NativeSpeech from '@mhpdev/react-native-speech';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { PALETTES } from '@spokeway/core/design/colors';
import type { Language } from '@spokeway/core/i18n/languages';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import type { ForegroundService, KeepAwake, Speech } from './rideServices';

const VOICE_LANGUAGES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const nativeSpeech: Speech = {
  speak(text, language) {
    // On iOS, ducking selects the playback category, which also sounds with the screen locked.
    NativeSpeech.speak(text, { language: VOICE_LANGUAGES[language], ducking: true }).catch(
      console.warn,
    );
  },
  stop: () => void NativeSpeech.stop().catch(console.warn),
};

export const nativeKeepAwake: KeepAwake = {
  activate() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};

async function startAndroidService(title: string, text: string): Promise<void> {
  // The library stops the service when its task settles, so this task never does.
  await BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'guidance',
    taskTitle: title,
    taskDesc: text,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    color: PALETTES.light.accent,
    foregroundServiceType: ['location'],
  });
  // The service cannot start once the screen is locked, so it must not wait for this prompt.
  if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
    requestNotificationPermission().catch(console.warn);
  }
}

/** Without this permission the service still runs, but its notification is hidden. */
async function requestNotificationPermission(): Promise<void> {
  const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  enqueueOperation(async () => {
    if (result === 'granted' && BackgroundService.isRunning()) {
      await BackgroundService.updateNotification({});
    }
  });
}

/** The library has one service, so each start and stop waits for the previous one. */
let pendingOperation = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): void {
  pendingOperation = pendingOperation.then(operation).catch(console.warn);
}

export const nativeForegroundService: ForegroundService = {
  start({ title, text }) {
    if (Platform.OS === 'ios') {
      // Implemented in ios/Spokeway/RideSession.m.
      const session: { start(): void; stop(): void } = NativeModules.RideSession;
      session.start();
      return () => session.stop();
    }
    enqueueOperation(() => startAndroidService(title, text));
    return () => enqueueOperation(() => BackgroundService.stop());
  },
};
