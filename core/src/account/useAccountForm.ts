import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../api/apiError';
import { getErrorText } from '../format/getErrorText';
import {
  type AccountFieldName,
  type AccountFields,
  FIELD_RULES,
  MIN_PASSWORD_LENGTH,
} from './fieldRules';

const EMPTY_FIELDS: AccountFields = {
  displayName: '',
  email: '',
  password: '',
  newPassword: '',
  code: '',
};

const FIELDS_BY_ERROR_CODE: Record<string, AccountFieldName> = {
  email_taken: 'email',
  invalid_reset_code: 'code',
};

/**
 * The state of any account form. Only the fields that are rendered are validated.
 * When `onSubmit` rejects, the error appears at its field or else as `errorText`.
 */
export function useAccountForm(
  onSubmit: (fields: AccountFields) => Promise<unknown>,
  defaultValues?: Partial<AccountFields>,
) {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { ...EMPTY_FIELDS, ...defaultValues },
  });
  const { errors, isSubmitting } = formState;

  const validateAndSubmit = handleSubmit(async fields => {
    try {
      await onSubmit(fields);
    } catch (error) {
      const { name, message } = describeSubmitError(t, error as ApiError);
      setError(name, { message });
    }
  });

  return {
    control,
    errorText: errors.root?.submit?.message,
    getValues,
    isSubmitting,
    setFocus,
    submit: () => void (isSubmitting || validateAndSubmit()),
  };
}

export type AccountForm = ReturnType<typeof useAccountForm>;

/** The value, handlers and texts of one input. */
export function useAccountField({ control }: AccountForm, name: AccountFieldName) {
  const { t } = useTranslation();
  const validate = (value: string) => {
    const error = FIELD_RULES[name](value);
    return error ? t(`account.fieldErrors.${error.key}`, { limit: error.limit }) : true;
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const hints: Partial<AccountFields> = {
    displayName: t('account.displayNameHint'),
    newPassword: t('account.newPasswordHint', { limit: MIN_PASSWORD_LENGTH }),
  };

  return {
    ...field,
    label: t(`account.fields.${name}`),
    hint: hints[name],
    error: fieldState.error?.message,
  };
}

function describeSubmitError(
  t: TFunction,
  error: ApiError,
): { name: AccountFieldName | 'root.submit'; message: string } {
  // The server's check of an address is stricter than the form's.
  if (error.fieldErrors?.email) {
    return { name: 'email', message: t('account.fieldErrors.emailInvalid') };
  }
  return {
    name: FIELDS_BY_ERROR_CODE[error.code] ?? 'root.submit',
    message: getErrorText(t, error),
  };
}
