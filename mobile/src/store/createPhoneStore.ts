import { TokenStore } from '@spokeway/core/account/tokenStore';
import { createHttpClient } from '@spokeway/core/api/httpClient';
import { createStore } from '@spokeway/core/store/createStore';
import { persistStore } from 'redux-persist';

import type { Platform } from '../platform/platform';

/** Creates the store and starts to rehydrate it. */
export function createPhoneStore(
  platform: Platform,
  httpClient = createHttpClient(platform.buildSettings.apiUrl),
) {
  const store = createStore({
    httpClient,
    keyValueStorage: platform.keyValueStorage,
    tokenStore: new TokenStore(platform.secureStorage),
  });
  return { store, persistor: persistStore(store) };
}

export type PhoneStore = ReturnType<typeof createPhoneStore>;
