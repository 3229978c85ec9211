import { mdiSignDirection } from '@mdi/js';
import type { Route } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  formatShare,
  getSignpostedFraction,
  getSurfaceShares,
  getWayTypeShares,
  type Share,
  SHARE_COLORS,
} from '@spokeway/core/route/routeShares';
import { useTranslation } from 'react-i18next';

import { Icon } from '../common/Icon';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import styles from './RouteShares.module.css';

/** The way type and surface bars, and the signposted share. */
export function RouteShares({ sections }: Pick<Route, 'sections'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (sections.length === 0) {
    return null;
  }
  return (
    <Stack gap="md">
      <ShareBar title={t('route.wayTypes')} shares={getWayTypeShares(sections)} />
      <ShareBar title={t('route.surfaces')} shares={getSurfaceShares(sections)} />
      <p className={styles.signposted}>
        <Icon path={mdiSignDirection} />
        {t('route.signposted', { percent: formatPercent(getSignpostedFraction(sections)) })}
      </p>
    </Stack>
  );
}

function ShareBar({ title, shares }: { title: string; shares: Share[] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <Stack gap="xs">
      <Text size="label" isStrong>
        {title}
      </Text>
      <div className={styles.bar}>
        {shares.map(({ kind, lengthM }) => (
          <span key={kind} style={{ background: SHARE_COLORS[kind], flexGrow: lengthM }} />
        ))}
      </div>
      <ul className={styles.legend}>
        {shares.map(share => (
          <li key={share.kind}>
            <span style={{ background: SHARE_COLORS[share.kind] }} />
            {t(`route.share.${share.kind}`)} {formatShare(formatters, share)}
          </li>
        ))}
      </ul>
    </Stack>
  );
}
