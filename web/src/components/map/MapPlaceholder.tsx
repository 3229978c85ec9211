import { mdiMapOutline } from '@mdi/js';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Spinner } from '../common/Spinner';
import styles from './MapPlaceholder.module.css';

interface MapPlaceholderProps {
  /** The request that the map waits for. Without it, the map's code is still loading. */
  query?: { error?: unknown; isFetching: boolean; refetch(): unknown };
}

/** Fills the positioned parent of a map that cannot be shown yet. */
export function MapPlaceholder({ query }: MapPlaceholderProps) {
  const { t } = useTranslation();

  if (!query?.error) {
    return (
      <div role="progressbar" aria-label={t('common.loading')} className={styles.frame}>
        <Spinner />
      </div>
    );
  }
  return (
    <div className={styles.frame}>
      <EmptyState
        icon={mdiMapOutline}
        title={t('web.map.failed')}
        message={getErrorText(t, query.error)}
      >
        <Button variant="tonal" isLoading={query.isFetching} onClick={() => query.refetch()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    </div>
  );
}
