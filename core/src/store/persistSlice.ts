import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
} from 'redux-persist';

import type { KeyValueStorage } from './coreServices';

/** The format version of every stored slice. A format change increments it and adds a migration. */
export const STORED_STATE_VERSION = 2;

interface PersistOptions<State> {
  /** The keys to store. All of them by default. */
  whitelist?: string[];
  migrations?: MigrationManifest;
  /** A stored state that fails this check is discarded, or it would crash every start. */
  isValid?(state: State): boolean;
}

/** Stores a slice under its own key, so that a change rewrites no other slice. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  storage: KeyValueStorage,
  { whitelist, migrations = {}, isValid = () => true }: PersistOptions<State> = {},
): Reducer<State> {
  const config = {
    key: slice.name,
    storage,
    version: STORED_STATE_VERSION,
    // The default timeout would rehydrate with empty state on a slow device and overwrite the data.
    timeout: 0,
    whitelist,
    async migrate(stored: PersistedState, version: number) {
      const migrated = await createMigrate(migrations)(stored, version);
      return isValid({ ...slice.getInitialState(), ...migrated }) ? migrated : undefined;
    },
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
