import { useAppDispatch } from '../store/hooks';
import {
  changeDisplayName,
  register,
  requestResetCode,
  resetPassword,
  signIn,
} from './accountActions';
import { normalizeCode } from './fieldRules';
import { useAccountForm } from './useAccountForm';

/** Fields: `email`, `password`. */
export function useSignInForm(initialEmail = '') {
  const dispatch = useAppDispatch();
  return useAccountForm(({ email, password }) => dispatch(signIn({ email, password })), {
    email: initialEmail,
  });
}

/** Fields: `displayName`, `email`, `newPassword`. */
export function useRegisterForm(initialEmail = '') {
  const dispatch = useAppDispatch();
  return useAccountForm(
    ({ displayName, email, newPassword }) =>
      dispatch(register({ displayName, email, password: newPassword })),
    { email: initialEmail },
  );
}

/** Field: `email`. */
export function useResetRequestForm(initialEmail: string, onSent: (email: string) => void) {
  const dispatch = useAppDispatch();
  return useAccountForm(
    async ({ email }) => {
      await dispatch(requestResetCode(email));
      onSent(email.trim());
    },
    { email: initialEmail },
  );
}

/** Fields: `code`, `newPassword`. */
export function useNewPasswordForm(email: string) {
  const dispatch = useAppDispatch();
  return useAccountForm(({ code, newPassword }) =>
    dispatch(resetPassword({ email, code: normalizeCode(code), password: newPassword })),
  );
}

/** Field: `displayName`. */
export function useDisplayNameForm(currentName: string, onSaved: () => void) {
  const dispatch = useAppDispatch();
  return useAccountForm(
    async ({ displayName }) => {
      await dispatch(changeDisplayName(displayName));
      onSaved();
    },
    { displayName: currentName },
  );
}
