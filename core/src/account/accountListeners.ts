import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { updateSettings } from '../settings/settingsSlice';
import type { AppDispatch, RootState } from '../store/createStore';
import { selectIsSignedIn, selectUser } from './accountSlice';
import { invalidateUserTags } from './userTags';

export function createAccountMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  // Live updates do not arrive while the app is in the background.
  startListening({
    actionCreator: api.internalActions.onFocus,
    effect: (_, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        dispatch(invalidateUserTags());
      }
    },
  });

  // Follows a map style that the user chose on another device.
  startListening({
    matcher: api.endpoints.getProfile.matchFulfilled,
    effect: (_, { dispatch, getState, getOriginalState }) => {
      const defaultMapStyle = selectUser(getState())?.defaultMapStyle;
      if (defaultMapStyle && defaultMapStyle !== selectUser(getOriginalState())?.defaultMapStyle) {
        dispatch(updateSettings({ defaultMapStyle }));
      }
    },
  });

  return middleware;
}
