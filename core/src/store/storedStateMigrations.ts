/** Each manifest maps a `STORED_STATE_VERSION` to the conversion of a slice into that version. */
import type { MigrationManifest, PersistedState } from 'redux-persist';

import { createNavSession, type RideProgress } from '../guidance/navSession';

export const GUIDANCE_MIGRATIONS: MigrationManifest = {
  2: stored => {
    const { checkpoint, _persist } = stored as PersistedState & { checkpoint: RideProgress | null };
    return { _persist, session: checkpoint?.record ? createNavSession(checkpoint) : null };
  },
};
