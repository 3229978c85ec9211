import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type User } from '../api/generated';

/** Selects the sentence that tells the user why the sign-in prompt appeared. */
export type SignInReason = 'default' | 'save' | 'favourite' | 'community';

export interface AccountState {
  /** The owner of the cached data. It outlives an expired session. */
  user: User | null;
  isSessionExpired: boolean;
  /** Null while the sign-in prompt is closed. */
  signInReason: SignInReason | null;
}

export const PERSISTED_ACCOUNT_KEYS: (keyof AccountState)[] = ['user', 'isSessionExpired'];

/**
 * Dispatched on sign-out, account deletion and a change of user, never when a session expires.
 * Each slice that holds a user's data resets on it.
 */
export const clearUserData = createAction('account/clearUserData');

const initialState: AccountState = { user: null, isSessionExpired: false, signInReason: null };

const { acceptTerms, getProfile, updateProfile } = api.endpoints;
const isProfileReply = isAnyOf(
  acceptTerms.matchFulfilled,
  getProfile.matchFulfilled,
  updateProfile.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setSignedInUser(state, action: PayloadAction<User>) {
      state.user = action.payload;
      state.isSessionExpired = false;
    },
    expireSession(state) {
      state.isSessionExpired = state.user !== null;
    },
    openSignInPrompt(state, action: PayloadAction<SignInReason>) {
      state.signInReason = action.payload;
    },
    closeSignInPrompt(state) {
      state.signInReason = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, state => ({ ...state, user: null, isSessionExpired: false }))
      .addMatcher(isProfileReply, (state, { payload }) => {
        if (payload.id === state.user?.id) {
          state.user = payload;
        }
      }),
  selectors: {
    selectUser: state => (state.isSessionExpired ? null : state.user),
    selectIsSignedIn: state => state.user !== null && !state.isSessionExpired,
    /** The signed-in user, or the user whose session expired. */
    selectCachedUser: state => state.user,
    selectIsSessionExpired: state => state.isSessionExpired,
    selectSignInReason: state => state.signInReason,
  },
});

export const { setSignedInUser, expireSession, openSignInPrompt, closeSignInPrompt } =
  accountSlice.actions;

export const {
  selectUser,
  selectIsSignedIn,
  selectCachedUser,
  selectIsSessionExpired,
  selectSignInReason,
} = accountSlice.selectors;
