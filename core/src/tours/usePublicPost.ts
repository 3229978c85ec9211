import { selectUser } from '../account/accountSlice';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useAcceptTermsMutation } from '../api/generated';
import { useAppSelector } from '../store/hooks';

/** While `needsTerms` is true, the caller shows the terms, and posting accepts them. */
export function usePublicPost() {
  const requireSignIn = useRequireSignIn();
  const [acceptTerms] = useAcceptTermsMutation();
  const needsTerms = useAppSelector(state => !selectUser(state)?.termsAcceptedAt);

  /** Resolves to undefined when the user dismisses the sign-in prompt. */
  function postPublicly<Result>(post: () => Promise<Result>): Promise<Result | undefined> {
    return requireSignIn('community', async () => {
      if (needsTerms) {
        await acceptTerms().unwrap();
      }
      return post();
    });
  }

  return { needsTerms, postPublicly };
}
