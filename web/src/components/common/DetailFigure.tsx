import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Detail.module.css';

/** A wide picture with its credit. `children` fill it. */
export function DetailFigure({ credit, children }: PropsWithChildren<{ credit?: string | null }>) {
  const { t } = useTranslation();
  return (
    <figure className={styles.figure}>
      <div>{children}</div>
      {credit && <figcaption>{t('tours.photoCredit', { credit })}</figcaption>}
    </figure>
  );
}
