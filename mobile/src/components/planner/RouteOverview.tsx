import { MIN_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { selectDisplayedRoute, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { NodeSequence } from '../route/NodeSequence';

interface RouteOverviewProps {
  isExpanded: boolean;
  onToggle(): void;
}

/** The nodes to follow, or the waypoints of a route that passes none. */
export function RouteOverview({ isExpanded, onToggle }: RouteOverviewProps) {
  const { t } = useTranslation();
  const { waypoints } = useAppSelector(selectPlan);
  const nodes = useAppSelector(selectDisplayedRoute)?.nodes ?? [];

  return (
    <View style={styles.row}>
      <View style={styles.sequence}>
        {nodes.length > 0 ? (
          <NodeSequence nodes={nodes} layout="scroll" />
        ) : (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {waypoints.map(waypoint => getPointName(t, waypoint)).join(' → ')}
          </Text>
        )}
      </View>
      <IconButton
        variant="tonal"
        size={MIN_TOUCH_SIZE}
        icon={isExpanded ? 'chevron-down' : 'playlist-edit'}
        label={t(isExpanded ? 'planner.showMap' : 'planner.showWaypoints')}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  sequence: { flex: 1 },
});
