import {
  api,
  type LoginRequest,
  type RegisterRequest,
  type ResetPasswordRequest,
  type SocialLoginRequest,
} from '../api/generated';
import type { MapStyle } from '../map/mapViewProps';
import { updateSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../store/createStore';
import { selectCachedUser, selectIsSignedIn } from './accountSlice';
import { endSession, startSession } from './session';

export type SocialProvider = SocialLoginRequest['provider'];
export type SocialCredential = Omit<SocialLoginRequest, 'useCookie' | 'defaultMapStyle'>;

/** Each action rejects with the `ApiError` of its request. */
type AccountAction = AppThunk<Promise<void>>;

// An untracked mutation leaves no reply, and so no token, in the Redux state.
const UNTRACKED = { track: false };

export function signIn(fields: LoginRequest): AccountAction {
  return async (dispatch, _, { tokenStore: { useCookie } }) => {
    const request = api.endpoints.logIn.initiate({ ...fields, useCookie }, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function register(fields: RegisterRequest): AccountAction {
  return async (dispatch, getState, { tokenStore: { useCookie } }) => {
    const body = { ...fields, useCookie, defaultMapStyle: getState().settings.defaultMapStyle };
    const request = api.endpoints.register.initiate(body, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function signInWithProvider(credential: SocialCredential): AccountAction {
  return async (dispatch, getState, { tokenStore: { useCookie } }) => {
    const body = { ...credential, useCookie, defaultMapStyle: getState().settings.defaultMapStyle };
    const request = api.endpoints.logInWithProvider.initiate(body, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function requestResetCode(email: string): AccountAction {
  return async dispatch => {
    await dispatch(api.endpoints.requestPasswordReset.initiate({ email }, UNTRACKED)).unwrap();
  };
}

export function resetPassword(fields: ResetPasswordRequest): AccountAction {
  return async (dispatch, _, { tokenStore: { useCookie } }) => {
    const request = api.endpoints.resetPassword.initiate({ ...fields, useCookie }, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

/** Works offline: the tokens are discarded even when the server cannot revoke them. */
export function signOut(): AccountAction {
  return async (dispatch, _, { tokenStore }) => {
    const credential = await tokenStore.readCredential();
    await dispatch(endSession());
    if (credential) {
      void dispatch(api.endpoints.logOut.initiate(credential, UNTRACKED));
    }
  };
}

export function deleteAccount(): AccountAction {
  return async (dispatch, getState) => {
    const { error } = await dispatch(api.endpoints.deleteAccount.initiate(undefined, UNTRACKED));
    // After a lost reply, the second attempt fails because the account is already deleted.
    if (error && selectCachedUser(getState())) {
      throw error;
    }
    await dispatch(endSession());
  };
}

export function changeDisplayName(displayName: string): AccountAction {
  return async dispatch => {
    await dispatch(api.endpoints.updateProfile.initiate({ displayName }, UNTRACKED)).unwrap();
  };
}

/** The style applies on this device even when storing it in the profile fails. */
export function changeDefaultMapStyle(defaultMapStyle: MapStyle): AccountAction {
  return async (dispatch, getState) => {
    dispatch(updateSettings({ defaultMapStyle }));
    if (selectIsSignedIn(getState())) {
      await dispatch(api.endpoints.updateProfile.initiate({ defaultMapStyle }, UNTRACKED)).unwrap();
    }
  };
}
