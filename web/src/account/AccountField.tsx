import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import type { AccountFieldName } from '@spokeway/core/account/fieldRules';
import { type AccountForm, useAccountField } from '@spokeway/core/account/useAccountForm';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { TextField } from '../components/common/Field';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';

const INPUT_PROPS: Record<AccountFieldName, ComponentProps<'input'>> = {
  displayName: { autoComplete: 'nickname' },
  email: { type: 'email', autoComplete: 'username' },
  password: { type: 'password', autoComplete: 'current-password' },
  newPassword: { type: 'password', autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
};

interface AccountFieldProps {
  form: AccountForm;
  name: AccountFieldName;
  autoFocus?: boolean;
}

export function AccountField({ form, name, autoFocus }: AccountFieldProps) {
  const { t } = useTranslation();
  const field = useAccountField(form, name);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputProps = INPUT_PROPS[name];

  return (
    <TextField
      {...field}
      {...inputProps}
      type={isRevealed ? 'text' : inputProps.type}
      autoFocus={autoFocus}
      data-autofocus={autoFocus}
      trailing={
        inputProps.type === 'password' && (
          <IconButton
            icon={isRevealed ? mdiEyeOffOutline : mdiEyeOutline}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onClick={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}

export function SubmitButton({ form, label }: { form: AccountForm; label: string }) {
  return (
    <>
      {form.errorText && <Notice tone="error">{form.errorText}</Notice>}
      <Button type="submit" isLoading={form.isSubmitting}>
        {label}
      </Button>
    </>
  );
}
