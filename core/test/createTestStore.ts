import axios from 'axios';
import { persistStore } from 'redux-persist';

import { TokenStore } from '../src/account/tokenStore';
import type { ListableStorage } from '../src/store/coreServices';
import { createStore } from '../src/store/createStore';
import type { FakeServer } from './fakeServer';

export function createMemoryStorage(): ListableStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** Resolves once the store has rehydrated from `keyValueStorage`. */
export async function createTestStore(
  server: FakeServer,
  keyValueStorage = createMemoryStorage(),
  tokenStore = new TokenStore(createMemoryStorage()),
) {
  const httpClient = axios.create({ adapter: server.adapter });
  const store = createStore({ httpClient, keyValueStorage, tokenStore });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}
