import type { AccountFieldName } from '@spokeway/core/account/fieldRules';
import { type AccountForm, useAccountField } from '@spokeway/core/account/useAccountForm';
import type { TextInputProps } from 'react-native';

import { TextField } from '../common/TextField';

const INPUT_PROPS: Record<AccountFieldName, TextInputProps> = {
  displayName: { autoCapitalize: 'words', autoComplete: 'name' },
  email: { autoComplete: 'email', inputMode: 'email', textContentType: 'username' },
  password: { autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { autoComplete: 'new-password', secureTextEntry: true },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
};

interface AccountFieldProps {
  form: AccountForm;
  name: AccountFieldName;
  /** The field that the return key focuses. Without one, the key submits the form. */
  nextName?: AccountFieldName;
  /** Replaces the field's usual label. */
  label?: string;
  autoFocus?: boolean;
}

export function AccountField({ form, name, nextName, label, autoFocus }: AccountFieldProps) {
  const { ref, value, onChange, onBlur, hint, error, ...texts } = useAccountField(form, name);

  return (
    <TextField
      ref={ref}
      label={label ?? texts.label}
      hint={hint}
      error={error}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submit())}
      {...INPUT_PROPS[name]}
    />
  );
}
