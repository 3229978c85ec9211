import { useTranslation } from 'react-i18next';

import styles from './Badge.module.css';

/** `size` is the diameter as a CSS length. */
export function NodeBadge({ number, size = '1.75rem' }: { number: number; size?: string }) {
  const { t } = useTranslation();
  return (
    <span
      role="img"
      aria-label={t('common.node', { number })}
      className={styles.node}
      style={{
        width: size,
        height: size,
        fontSize: `calc(${size} * ${number < 100 ? 0.47 : 0.38})`,
      }}
    >
      {number}
    </span>
  );
}
