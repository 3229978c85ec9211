import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getManeuverText } from '@spokeway/core/guidance/instructionTexts';
import type { Instruction } from '@spokeway/core/guidance/rideOverview';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { NodeBadge } from '../common/NodeBadge';
import { Text } from '../common/Text';
import { getCardColors, GuidanceCard } from './GuidanceCard';
import { ManeuverIcon } from './ManeuverIcon';

export function ManeuverCard({
  maneuver,
  distanceM,
  nextNode,
}: Extract<Instruction, { kind: 'maneuver' }>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const color = getCardColors(useTheme(), 'maneuver').foreground;
  const followKey = maneuver.nodeNumber === null ? 'followSigns' : 'thenFollowSigns';

  return (
    <GuidanceCard
      tone="maneuver"
      renderIcon={props => <ManeuverIcon maneuver={maneuver} {...props} />}
      distance={formatDistance(distanceM)}
      title={getManeuverText(t, maneuver)}
      footer={
        nextNode && (
          <View accessible style={styles.nextNode}>
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.label, { color }]}
            >
              {t(`guidance.${nextNode.isSigned ? followKey : 'nextNode'}`)}
            </Text>
            <NodeBadge number={nextNode.node.number} size={40} hasRing />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  nextNode: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
