import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentTitle } from '../common/Page';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import styles from './MapPage.module.css';

interface MapPageProps extends PropsWithChildren {
  /** The document's title. `children` hold the heading. */
  title: string;
  map: ReactNode;
  /** Shown beneath the map. */
  chart?: ReactNode;
  /** The buttons pinned to the bottom of the column. */
  actions?: ReactNode;
}

/** A scrolling column beside a fixed map. A narrow window has the map above the column. */
export function MapPage({ title, map, chart, actions, children }: MapPageProps) {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <div className={styles.column}>
        <div className={styles.content}>{children}</div>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
      <div className={styles.side}>
        <div className={styles.map}>{map}</div>
        {chart && <div className={styles.chart}>{chart}</div>}
      </div>
    </div>
  );
}

export function MapPageSkeleton() {
  const { t } = useTranslation();
  return (
    <MapPage title={t('common.loading')} map={<Skeleton width="100%" borderRadius={0} />}>
      <Stack role="progressbar" aria-label={t('common.loading')}>
        <Skeleton width="35%" height={14} />
        <Skeleton width="75%" height={32} />
        <Skeleton height={52} />
        <Skeleton height={96} />
        <Skeleton height={180} />
      </Stack>
    </MapPage>
  );
}
