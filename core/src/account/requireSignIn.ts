import { getErrorCode } from '../api/apiError';
import type { AppStore } from '../store/createStore';
import {
  openSignInPrompt,
  selectIsSignedIn,
  selectSignInReason,
  type SignInReason,
} from './accountSlice';

/**
 * Runs `action` once the user is signed in, after the sign-in prompt if necessary. If `action`
 * rejects because the session has ended, it prompts and runs `action` again.
 * Resolves to undefined when the user dismisses the prompt.
 */
export async function requireSignIn<Result>(
  store: AppStore,
  reason: SignInReason,
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  const isSignedIn = () => selectIsSignedIn(store.getState());
  if (!isSignedIn()) {
    store.dispatch(openSignInPrompt(reason));
    await waitUntilPromptCloses(store);
  }
  if (!isSignedIn()) {
    return undefined;
  }
  try {
    return await action();
  } catch (error) {
    if (getErrorCode(error) === 'unauthorized' && !isSignedIn()) {
      return requireSignIn(store, reason, action);
    }
    throw error;
  }
}

function waitUntilPromptCloses(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectSignInReason(store.getState()) === null) {
        unsubscribe();
        resolve();
      }
    });
  });
}
