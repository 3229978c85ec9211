import { setupListeners } from '@reduxjs/toolkit/query';
import { TokenStore } from '@spokeway/core/account/tokenStore';
import { createHttpClient } from '@spokeway/core/api/httpClient';
import type { ListableStorage } from '@spokeway/core/store/coreServices';
import { type AppStore, createStore } from '@spokeway/core/store/createStore';
import { del, get, keys, set } from 'idb-keyval';
import { persistStore } from 'redux-persist';

import { BUILD_SETTINGS } from './services';

/** IndexedDB, because the stored tours would exceed the quota of `localStorage`. */
const browserStorage: ListableStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};

/** A signed-out store that reads and writes no stored state, until `persistStore` starts that. */
export function createTemporaryStore(): AppStore {
  return createStore({
    httpClient: createHttpClient(BUILD_SETTINGS.apiUrl),
    keyValueStorage: browserStorage,
    tokenStore: new TokenStore(browserStorage, { useCookie: true }),
  });
}

/** Creates the app's store and starts to rehydrate it. */
export function createWebStore() {
  const store = createTemporaryStore();
  setupListeners(store.dispatch);
  return { store, persistor: persistStore(store) };
}
