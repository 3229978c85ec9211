import { api } from '@spokeway/core/api/generated';
import type { AppDispatch } from '@spokeway/core/store/createStore';
import { AppState } from 'react-native';

import type { Connectivity } from '../platform/platform';

/** Tells RTK Query about focus and connectivity. Returns the function that unsubscribes. */
export function subscribeToDeviceState(dispatch: AppDispatch, connectivity: Connectivity) {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  let wasOnline = true;

  const appStateSubscription = AppState.addEventListener('change', state =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  // A change of signal strength also arrives here, and each `onOnline` refetches every query.
  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
