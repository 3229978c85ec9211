import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import styles from './Tag.module.css';

const TAG_TONES = {
  draft: 'neutral',
  published: 'accent',
  featured: 'warning',
  hidden: 'neutral',
  edited: 'accent',
  active: 'error',
  planned: 'warning',
  ended: 'neutral',
  unmatched: 'warning',
} as const;

/** The status of an item in a list. */
export function Tag({ name }: { name: keyof typeof TAG_TONES }) {
  const { t } = useTranslation();
  return (
    <span className={clsx(styles.tag, styles[TAG_TONES[name]])}>
      {t(`backOffice.tags.${name}`)}
    </span>
  );
}
