import { REPORT_REASONS } from '@spokeway/core/tours/useReportForm';
import { type TourForm, useTourChoiceField } from '@spokeway/core/tours/useTourForm';
import { type PropsWithChildren, useId } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './choiceFields.module.css';
import { RATINGS, Star } from './Rating';

function RadioGroup({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>) {
  return (
    <fieldset className={styles.group}>
      <legend>{label}</legend>
      {children}
      {error && <p role="alert">{error}</p>}
    </fieldset>
  );
}

export function RatingField({ form }: { form: TourForm }) {
  const { t } = useTranslation();
  const name = useId();
  const { value, onChange, error } = useTourChoiceField(form, 'rating');

  return (
    <RadioGroup label={t('tours.experiences.rating')} error={error}>
      {RATINGS.map(rating => (
        <label key={rating} className={styles.star}>
          <Star size={36} isFilled={rating <= (value ?? 0)} />
          <input
            type="radio"
            name={name}
            aria-label={t('tours.ratingLabel', { rating })}
            data-autofocus={rating === (value ?? 1) || undefined}
            checked={rating === value}
            onChange={() => onChange(rating)}
          />
        </label>
      ))}
    </RadioGroup>
  );
}

export function ReasonField({ form }: { form: TourForm }) {
  const { t } = useTranslation();
  const name = useId();
  const { value, onChange, error } = useTourChoiceField(form, 'reason');

  return (
    <RadioGroup label={t('webBrowsing.reportReason')} error={error}>
      {REPORT_REASONS.map(reason => (
        <label key={reason} className={styles.option}>
          <input
            type="radio"
            name={name}
            data-autofocus
            checked={reason === value}
            onChange={() => onChange(reason)}
          />
          {t(`tours.moderation.reason.${reason}`)}
        </label>
      ))}
    </RadioGroup>
  );
}
