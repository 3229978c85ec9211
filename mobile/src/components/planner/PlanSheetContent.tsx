import type { RouteSight } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { PlanPoint } from '@spokeway/core/planner/plan';
import {
  selectDisplayedRoute,
  selectPlan,
  selectRouteStatus,
} from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { RouteShares } from '../route/RouteShares';
import { RouteSights } from '../route/RouteSights';
import { PlanHeadline } from './PlanHeadline';
import { PlanTools } from './PlanTools';
import { RouteOverview } from './RouteOverview';
import { RoutingModeControl } from './RoutingModeControl';
import { WaypointEditor, type WaypointEditorProps } from './WaypointEditor';

/** The collapsed sheet shows the headline, and the controls where the screen has room. */
export type SheetBlock = 'headline' | 'controls';

export interface PlanSheetContentProps extends WaypointEditorProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onScrub(distM: number | null): void;
  onSelectSight(sight: RouteSight): void;
  onSuggestLoop(start: PlanPoint | null): void;
}

export function PlanSheetContent(
  props: PlanSheetContentProps & { onBlockLayout(block: SheetBlock, height: number): void },
) {
  const { isExpanded, onExpandedChange, onScrub, onSelectSight, onBlockLayout } = props;
  const { t } = useTranslation();
  const route = useAppSelector(selectDisplayedRoute);
  const { routingMode, waypoints } = useAppSelector(selectPlan);
  const status = useAppSelector(selectRouteStatus);
  const hasSummary = status === 'updating' || route !== null;
  const suggestLoop = () => props.onSuggestLoop(waypoints[0] ?? null);
  const editor = (
    <WaypointEditor
      onPressWaypoint={props.onPressWaypoint}
      onSearchWaypoint={props.onSearchWaypoint}
    />
  );
  const measureBlock = (block: SheetBlock) => (event: LayoutChangeEvent) =>
    onBlockLayout(block, event.nativeEvent.layout.height);

  return (
    <>
      <View style={styles.block} onLayout={measureBlock('headline')}>
        <PlanHeadline onScrub={onScrub} />
      </View>
      <View onLayout={measureBlock('controls')}>
        {hasSummary ? (
          <View style={styles.block}>
            <RoutingModeControl />
            <RouteOverview isExpanded={isExpanded} onToggle={() => onExpandedChange(!isExpanded)} />
          </View>
        ) : (
          editor
        )}
        {status === 'incomplete' && (
          <Button
            variant="tonal"
            icon="autorenew"
            label={t('planner.loop.suggest')}
            onPress={suggestLoop}
            style={styles.loopButton}
          />
        )}
      </View>
      {hasSummary && editor}
      <View style={styles.details}>
        {!hasSummary && (
          <View style={styles.routingMode}>
            <RoutingModeControl />
            <Text variant="label" color="textSecondary">
              {t(`planner.routingModeHint.${routingMode}`)}
            </Text>
          </View>
        )}
        <PlanTools
          onCleared={() => onExpandedChange(false)}
          onSuggestLoop={status === 'incomplete' ? undefined : suggestLoop}
        />
        {route && <RouteShares sections={route.sections} />}
        {route && <RouteSights sights={route.sights} onSelect={onSelectSight} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  details: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  loopButton: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  routingMode: { gap: SPACING.sm },
});
