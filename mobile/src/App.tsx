import { useAccountSync } from '@spokeway/core/account/useAccountSync';
import { useClosureSync } from '@spokeway/core/closures/useRouteClosures';
import { useSavedToursSync } from '@spokeway/core/tours/useSavedToursSync';
import { useState } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { createPhoneStore } from './store/createPhoneStore';

/** The entry point supplies `platform` and the safe-area context. */
export function App({ platform }: { platform: Platform }) {
  const [phoneStore] = useState(() => createPhoneStore(platform));
  return (
    <AppProviders platform={platform} {...phoneStore}>
      <AccountSync apiUrl={platform.buildSettings.apiUrl} />
      <RootNavigator />
    </AppProviders>
  );
}

function AccountSync({ apiUrl }: { apiUrl: string }) {
  useAccountSync(apiUrl);
  useClosureSync();
  useSavedToursSync();
  return null;
}
