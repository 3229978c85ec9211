import { toApiError } from '../api/apiError';
import { api, type Session } from '../api/generated';
import { discardRide } from '../guidance/ridePlanSlice';
import { updateSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../store/createStore';
import {
  clearUserData,
  expireSession,
  selectCachedUser,
  selectIsSignedIn,
  selectUser,
  setSignedInUser,
} from './accountSlice';
import { invalidateUserTags } from './userTags';

export const UNAUTHORIZED_STATUS = 401;

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    await tokenStore.save(session);
    const previousUser = selectCachedUser(getState());
    if (previousUser && previousUser.id !== session.user.id) {
      dispatch(discardCachedData());
    }
    dispatch(updateSettings({ defaultMapStyle: session.user.defaultMapStyle }));
    dispatch(setSignedInUser(session.user));
    dispatch(invalidateUserTags());
  };
}

/** Forgets the user on this device. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStore }) => {
    dispatch(discardCachedData());
    await tokenStore.clear();
  };
}

/**
 * Resolves to a usable access token, or to null when the user is, or turns out to be, signed out.
 * `rejectedToken` is one that the server refused. Rejects when the server cannot be reached.
 */
export function getAccessToken(rejectedToken?: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The iOS keychain outlives a reinstallation, so stored tokens alone are not a session.
    if (!selectIsSignedIn(getState())) {
      return null;
    }
    const accessToken = await tokenStore.readAccessToken();
    if (accessToken && accessToken !== rejectedToken) {
      return accessToken;
    }
    tokenStore.pendingRefresh ??= dispatch(refreshTokens()).finally(() => {
      tokenStore.pendingRefresh = null;
    });
    return tokenStore.pendingRefresh;
  };
}

function refreshTokens(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { tokenStore }) => {
    const { revision } = tokenStore;
    const result = await dispatch(requestNewTokens());
    if (revision !== tokenStore.revision) {
      return null;
    }
    if (result === 'deleted') {
      await dispatch(endSession());
      return null;
    }
    if (result === 'expired') {
      dispatch(expireSession());
      await tokenStore.clear();
      return null;
    }
    // Browser tabs share the cookie, so another tab can have signed in as another user.
    if (result.user.id !== selectUser(getState())?.id) {
      await dispatch(startSession(result));
      return null;
    }
    await tokenStore.save(result);
    return result.accessToken;
  };
}

function requestNewTokens(): AppThunk<Promise<Session | 'expired' | 'deleted'>> {
  return async (_dispatch, _getState, { httpClient, tokenStore }) => {
    const credential = await tokenStore.readCredential();
    try {
      return credential
        ? (await httpClient.post<Session>('/auth/refresh', credential)).data
        : 'expired';
    } catch (error) {
      const { status, code } = toApiError(error);
      if (status !== UNAUTHORIZED_STATUS) {
        throw error;
      }
      return code === 'account_deleted' ? 'deleted' : 'expired';
    }
  };
}

function discardCachedData(): AppThunk {
  return (dispatch, getState) => {
    const isOnline = getState()[api.reducerPath].config.online;
    dispatch(clearUserData());
    dispatch(discardRide());
    dispatch(api.util.resetApiState());
    // The reset also restores the connectivity that was assumed at start-up.
    dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
  };
}
