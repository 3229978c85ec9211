import { mdiStar, mdiStarOutline } from '@mdi/js';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { MAX_RATING } from '@spokeway/core/tours/rating';
import { useTranslation } from 'react-i18next';

import { Icon } from '../common/Icon';
import styles from './Rating.module.css';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Star({ isFilled, size = 16 }: { isFilled: boolean; size?: number }) {
  return <Icon path={isFilled ? mdiStar : mdiStarOutline} size={size} className={styles.star} />;
}

/** A star and a figure. Renders nothing for a tour without experiences. */
export function AverageRating({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  if (rating === null) {
    return null;
  }
  const label = t('tours.ratingLabel', { rating: formatRating(rating) });
  return (
    <span role="img" aria-label={label} className={styles.rating}>
      <Star isFilled />
      {formatRating(rating)}
    </span>
  );
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <span role="img" aria-label={t('tours.ratingLabel', { rating })} className={styles.rating}>
      {RATINGS.map(value => (
        <Star key={value} isFilled={value <= rating} />
      ))}
    </span>
  );
}
