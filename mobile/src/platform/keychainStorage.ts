import type { KeyValueStorage } from '@spokeway/core/store/coreServices';
import * as Keychain from 'react-native-keychain';

function getServiceName(key: string): string {
  return `app.spokeway.${key}`;
}

export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      // A token can be refreshed during guidance, while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
