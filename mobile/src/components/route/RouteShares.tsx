import type { Route } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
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
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The way type and surface bars, and the signposted share. */
export function RouteShares({ sections }: Pick<Route, 'sections'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (sections.length === 0) {
    return null;
  }
  return (
    <View style={styles.shares}>
      <ShareBar title={t('route.wayTypes')} shares={getWayTypeShares(sections)} />
      <ShareBar title={t('route.surfaces')} shares={getSurfaceShares(sections)} />
      <View style={styles.signposted}>
        <Icon name="sign-direction" size={20} color="accent" />
        <Text variant="label" style={styles.signpostedText}>
          {t('route.signposted', { percent: formatPercent(getSignpostedFraction(sections)) })}
        </Text>
      </View>
    </View>
  );
}

export function ShareBar({ title, shares }: { title?: string; shares: Share[] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <View style={styles.group}>
      {title && <Text variant="labelStrong">{title}</Text>}
      <View style={styles.bar}>
        {shares.map(({ kind, lengthM }) => (
          <View
            key={kind}
            style={[styles.segment, { backgroundColor: SHARE_COLORS[kind], flexGrow: lengthM }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(share => (
          <View key={share.kind} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: SHARE_COLORS[share.kind] }]} />
            <Text variant="caption" color="textSecondary">
              {`${t(`route.share.${share.kind}`)} ${formatShare(formatters, share)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shares: { gap: SPACING.lg },
  group: { gap: 6 },
  bar: { borderRadius: RADII.pill, flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden' },
  segment: { flexBasis: 3 },
  legend: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  dot: { borderRadius: RADII.pill, height: 8, width: 8 },
  signposted: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  signpostedText: { flex: 1 },
});
