import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Skeleton.module.css';
import { Stack } from './Stack';

export function Skeleton(style: Pick<CSSProperties, 'width' | 'height' | 'borderRadius'>) {
  return <div aria-hidden className={styles.skeleton} style={style} />;
}

/** Announces itself as loading. */
export function SkeletonList({ rowCount = 3, rowHeight = 64 }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </Stack>
  );
}
