import { useAccountSync } from '@spokeway/core/account/useAccountSync';

import { BUILD_SETTINGS } from './services';

/** A module of its own, so that a signed-out visitor does not load Socket.IO. */
export default function AccountSync() {
  useAccountSync(BUILD_SETTINGS.apiUrl);
  return null;
}
