import { SPACING } from '@spokeway/core/design/dimensions';
import {
  getMissingPointCount,
  getNextRole,
  MAX_WAYPOINT_COUNT,
  type WaypointRole,
} from '@spokeway/core/planner/plan';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { setRoundTrip } from '@spokeway/core/planner/plannerSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Switch } from '../common/Switch';
import { WaypointList } from './WaypointList';

export interface WaypointEditorProps {
  onPressWaypoint(index: number): void;
  onSearchWaypoint(role: WaypointRole): void;
}

/** The waypoint list, the button that adds to it, and the round trip switch. */
export function WaypointEditor({ onPressWaypoint, onSearchWaypoint }: WaypointEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const nextRole = getNextRole(plan);
  const needsEnd = nextRole === 'start' || (getMissingPointCount(plan) > 0 && !plan.roundTrip);
  const role = needsEnd ? nextRole : 'stop';

  return (
    <>
      <WaypointList onPressWaypoint={onPressWaypoint} />
      <View style={styles.row}>
        <Button
          variant="text"
          icon="plus"
          label={t(`planner.choose.${role}`)}
          isDisabled={plan.waypoints.length >= MAX_WAYPOINT_COUNT}
          onPress={() => onSearchWaypoint(role)}
          style={styles.addButton}
        />
        <Switch
          label={t('planner.roundTrip')}
          value={plan.roundTrip}
          onChange={value => dispatch(setRoundTrip(value))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  addButton: { marginLeft: -SPACING.sm },
});
