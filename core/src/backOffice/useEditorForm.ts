import type { TFunction } from 'i18next';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../format/getErrorText';

/** The state of a back office form. `save` receives all fields, and those that were changed. */
export function useEditorForm<Fields extends FieldValues>(
  initialFields: Fields,
  save: (fields: Fields, changes: Partial<Fields>) => Promise<unknown>,
) {
  const { t } = useTranslation();
  // A refetch must not make the fields that another editor has changed count as changed here.
  const [defaultValues] = useState(initialFields);
  const form = useForm<Fields>({ defaultValues: defaultValues as DefaultValues<Fields> });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(fields =>
    save(fields, pickChanges(defaultValues, fields)).catch((error: unknown) =>
      form.setError('root.submit', { message: getErrorText(t, error) }),
    ),
  );

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    errorText: errors.root?.submit?.message,
    isDirty,
    isSubmitting,
    isSaved: isSubmitSuccessful,
    submit: () => void submit(),
  };
}

export type EditorFormState = Omit<
  ReturnType<typeof useEditorForm>,
  'control' | 'getValues' | 'setValue'
>;

function pickChanges<Fields extends FieldValues>(initial: Fields, fields: Fields): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** A validator of a text's length, which the server counts in code points after trimming. */
export function createTextRule(t: TFunction, limit: number, { isRequired = false } = {}) {
  return (value: string): string | true => {
    const { length } = [...value.trim()];
    if (isRequired && length === 0) {
      return t('backOffice.form.required');
    }
    return length <= limit || t('tours.form.tooLong', { limit, length });
  };
}
