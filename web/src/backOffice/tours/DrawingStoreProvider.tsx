import { api } from '@spokeway/core/api/generated';
import { loadRoute, type RouteSource } from '@spokeway/core/backOffice/routeSource';
import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { createTemporaryStore } from '../../app/createWebStore';
import { useIsOnline } from '../../hooks/useIsOnline';

interface DrawingStoreProviderProps extends PropsWithChildren {
  /** Read once. Without it, the plan starts empty. */
  initialRoute: RouteSource['route'] | undefined;
}

/** Gives the Planner a store of its own, so that the editor's personal plan stays as it is. */
export function DrawingStoreProvider({ initialRoute, children }: DrawingStoreProviderProps) {
  const settings = useAppSelector(state => state.settings);
  const isOnline = useIsOnline();
  const [store] = useState(() => {
    const drawingStore = createTemporaryStore();
    drawingStore.dispatch(updateSettings(settings));
    if (initialRoute) {
      drawingStore.dispatch(loadRoute(initialRoute));
    }
    return drawingStore;
  });

  useEffect(() => {
    store.dispatch(updateSettings(settings));
    store.dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
  }, [store, settings, isOnline]);

  return <StoreProvider store={store}>{children}</StoreProvider>;
}
