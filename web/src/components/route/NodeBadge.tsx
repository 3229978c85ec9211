import { useTranslation } from 'react-i18next';

import styles from './Badge.module.css';

/** `size` is the diameter in pixels. */
export function NodeBadge({ number, size = 28 }: { number: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <span
      role="img"
      aria-label={t('common.node', { number })}
      className={styles.node}
      style={{ width: size, height: size, fontSize: size * (number < 100 ? 0.47 : 0.38) }}
    >
      {number}
    </span>
  );
}
