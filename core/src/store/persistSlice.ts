import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import type { KeyValueStorage } from './coreServices';

/** The format version of every stored slice. A format change increments it and adds `migrate`. */
export const STORED_STATE_VERSION = 1;

/** Stores a slice under its own key, so that a change rewrites no other slice. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
  options: Pick<PersistConfig<State>, 'whitelist' | 'migrate'> = {},
): Reducer<State> {
  // The default timeout would rehydrate with empty state on a slow device and overwrite the data.
  const config = {
    key: slice.name,
    storage,
    version: STORED_STATE_VERSION,
    timeout: 0,
    ...options,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
