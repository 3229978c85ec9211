import { setupListeners } from '@reduxjs/toolkit/query';
import { TokenStore } from '@spokeway/core/account/tokenStore';
import { createHttpClient } from '@spokeway/core/api/httpClient';
import type { ListableStorage } from '@spokeway/core/store/coreServices';
import { createStore } from '@spokeway/core/store/createStore';
import { persistStore } from 'redux-persist';

import { BUILD_SETTINGS } from './services';

const browserStorage: ListableStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** Creates the store and starts to rehydrate it. */
export function createWebStore() {
  const store = createStore({
    httpClient: createHttpClient(BUILD_SETTINGS.apiUrl),
    keyValueStorage: browserStorage,
    tokenStore: new TokenStore(browserStorage, { useCookie: true }),
  });
  setupListeners(store.dispatch);
  return { store, persistor: persistStore(store) };
}
