import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { getAvailableRoles, getWaypointRole } from '@spokeway/core/planner/plan';
import { changeWaypointRole } from '@spokeway/core/planner/planEdits';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { IconButton } from '../common/IconButton';
import { NodeBadge } from '../common/NodeBadge';
import { SegmentedControl } from '../common/SegmentedControl';

export interface AddedNode {
  waypointIndex: number;
  onClose(): void;
}

/** In node mode a press adds the node at once. This card then offers its other roles. */
export function AddedNodeCard({
  waypointIndex,
  hasBadge,
  onClose,
}: AddedNode & { hasBadge: boolean }) {
  const { t } = useTranslation();
  const { floatingStyle } = useTheme();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const number = plan.waypoints[waypointIndex]!.nodeNumber!;
  const currentRole = getWaypointRole(plan, waypointIndex);

  return (
    <View style={[styles.card, floatingStyle, hasBadge && styles.cardWithBadge]}>
      {hasBadge && <NodeBadge number={number} />}
      <View style={styles.roles}>
        <SegmentedControl
          label={t('common.node', { number })}
          options={getAvailableRoles(plan).map(value => ({
            value,
            label: t(`planner.role.${value}`),
          }))}
          value={currentRole}
          onChange={role => {
            if (role !== currentRole) {
              dispatch(changeWaypointRole(waypointIndex, role));
            }
          }}
        />
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flex: 1,
    flexDirection: 'row',
    padding: 2,
  },
  cardWithBadge: { gap: SPACING.sm, paddingLeft: SPACING.md },
  roles: { flex: 1 },
});
