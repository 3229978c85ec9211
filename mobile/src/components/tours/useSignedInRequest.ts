import type { SignInReason } from '@spokeway/core/account/accountSlice';
import { useRequireSignIn } from '@spokeway/core/account/useRequireSignIn';

import { useBanner } from '../../hooks/useBanner';

/** Returns a function that runs a request as a signed-in user, and shows a failure in a banner. */
export function useSignedInRequest(reason: SignInReason) {
  const requireSignIn = useRequireSignIn();
  const { showErrorBanner } = useBanner();

  return (sendRequest: () => { unwrap(): Promise<unknown> }, onSuccess: () => void) =>
    requireSignIn(reason, () => sendRequest().unwrap().then(onSuccess)).catch(showErrorBanner);
}
