import type { AxiosInstance } from 'axios';

import type { TokenStore } from '../account/tokenStore';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<string[]>;
}

/** What each client hands to the store. Thunks and listeners receive it as `extra`. */
export interface CoreServices {
  httpClient: AxiosInstance;
  keyValueStorage: ListableStorage;
  tokenStore: TokenStore;
}
