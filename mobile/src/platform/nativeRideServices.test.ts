import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { nativeForegroundService } from './nativeRideServices';

jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-background-actions', () => ({
  isRunning: () => true,
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
}));

const NOTIFICATION = { title: 'Spokeway is guiding you', text: 'Orchard tour' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => {
    NativeModules.RideSession = { start: jest.fn(), stop: jest.fn() };
  });

  test('starting begins the background session', () => {
    nativeForegroundService.start(NOTIFICATION);

    expect(NativeModules.RideSession.start).toHaveBeenCalled();
  });

  test('stopping ends the background session', () => {
    nativeForegroundService.start(NOTIFICATION)();

    expect(NativeModules.RideSession.stop).toHaveBeenCalled();
  });
});

describe('on Android 13', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  });

  test('an unanswered notification prompt delays neither the start nor the stop', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockReturnValue(new Promise(() => {}));

    nativeForegroundService.start(NOTIFICATION)();
    await jest.advanceTimersByTimeAsync(0);

    expect(BackgroundService.start).toHaveBeenCalled();
    expect(BackgroundService.stop).toHaveBeenCalled();
  });

  test('the notification is posted again once it is permitted', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    nativeForegroundService.start(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(0);

    expect(BackgroundService.updateNotification).toHaveBeenCalled();
  });
});
