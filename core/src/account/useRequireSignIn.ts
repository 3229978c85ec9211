import { useCallback } from 'react';

import { useAppStore } from '../store/hooks';
import type { SignInReason } from './accountSlice';
import { requireSignIn } from './requireSignIn';

/** `await requireSignIn('save', () => createTour(body).unwrap())`. See `requireSignIn`. */
export function useRequireSignIn() {
  const store = useAppStore();
  return useCallback(
    <Result>(reason: SignInReason, action: () => Result | Promise<Result>) =>
      requireSignIn(store, reason, action),
    [store],
  );
}
