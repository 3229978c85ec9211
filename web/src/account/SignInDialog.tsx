import {
  closeSignInPrompt,
  selectIsSignedIn,
  type SignInReason,
} from '@spokeway/core/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';

import { Dialog } from '../components/common/Dialog';
import { useSignInFlow } from './useSignInFlow';

/** The sign-in prompt. The page beneath it keeps its state. */
export default function SignInDialog({ reason }: { reason: SignInReason }) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { title, form } = useSignInFlow('signIn', reason);

  useEffect(() => {
    if (isSignedIn) {
      dispatch(closeSignInPrompt());
    }
  }, [dispatch, isSignedIn]);

  return (
    <Dialog title={title} onClose={() => dispatch(closeSignInPrompt())}>
      {form}
    </Dialog>
  );
}
