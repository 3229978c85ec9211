import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewReport } from '../api/generated';
import { getErrorText } from '../format/getErrorText';

export const MAX_TEXT_LENGTHS = { title: 80, description: 2000, text: 1000, comment: 1000 };

export type TourTextFieldName = keyof typeof MAX_TEXT_LENGTHS;

export interface TourFields extends Record<TourTextFieldName, string> {
  rating: number | null;
  reason: NewReport['reason'] | null;
}

const EMPTY_FIELDS: TourFields = {
  title: '',
  description: '',
  text: '',
  comment: '',
  rating: null,
  reason: null,
};

/**
 * The state of a form about a tour. Only the fields that are rendered are validated.
 * A change of `initialFields` updates the fields that the user has not edited.
 */
export function useTourForm(initialFields: Partial<TourFields> = {}) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    values: { ...EMPTY_FIELDS, ...initialFields },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = formState;

  /** Runs `onSubmit` if the fields are valid. Its rejection appears as `errorText`. */
  function submit(onSubmit: (fields: TourFields) => Promise<unknown>): void {
    const validateAndSubmit = handleSubmit(fields =>
      onSubmit(fields).catch((error: unknown) =>
        setError('root.submit', { message: getErrorText(t, error) }),
      ),
    );
    void (isSubmitting || validateAndSubmit());
  }

  return { control, errorText: errors.root?.submit?.message, isDirty, isSubmitting, submit };
}

export type TourForm = ReturnType<typeof useTourForm>;

export function useTourTextField({ control }: TourForm, name: TourTextFieldName) {
  const { t } = useTranslation();
  const validate = (value: string) => {
    // The server counts code points, without surrounding spaces.
    const { length } = [...value.trim()];
    const limit = MAX_TEXT_LENGTHS[name];
    if (length === 0 && name === 'title') {
      return t('tours.form.titleRequired');
    }
    return length <= limit || t('tours.form.tooLong', { limit, length });
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return { ...field, label: t(`tours.form.${name}`), error: fieldState.error?.message };
}

export function useTourChoiceField<Name extends 'rating' | 'reason'>(form: TourForm, name: Name) {
  const { t } = useTranslation();
  const required = t(name === 'rating' ? 'tours.form.ratingRequired' : 'tours.form.reasonRequired');
  const { field, fieldState } = useController({ control: form.control, name, rules: { required } });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
