import { RADII } from '@spokeway/core/design/dimensions';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../common/Icon';
import { NodeBadge } from '../common/NodeBadge';
import { PlaceBadge } from '../route/PlaceBadge';

const BADGE_SIZE = 36;

export function CandidateBadge({ candidate }: { candidate: WaypointCandidate }) {
  const { point, subcategory } = candidate;
  if (point.nodeNumber !== null) {
    return <NodeBadge number={point.nodeNumber} size={BADGE_SIZE} />;
  }
  return subcategory === null ? (
    <IconBadge icon="map-marker-outline" />
  ) : (
    <PlaceBadge subcategory={subcategory} size={BADGE_SIZE} />
  );
}

export function IconBadge({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentContainer }]}>
      <Icon name={icon} size={20} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.md,
    height: BADGE_SIZE,
    justifyContent: 'center',
    width: BADGE_SIZE,
  },
});
