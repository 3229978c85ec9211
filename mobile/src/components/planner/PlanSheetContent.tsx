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
import { StartAtLocationButton } from './StartAtLocationButton';
import { WaypointEditor, type WaypointEditorProps } from './WaypointEditor';

/** The collapsed sheet shows the headline, then as many further blocks as the screen has room for. */
export type SheetBlock = 'headline' | 'controls' | 'extras';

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
  const { isExpanded, onExpandedChange, onScrub, onSuggestLoop, onBlockLayout } = props;
  const { waypoints } = useAppSelector(selectPlan);
  const hasRoute = useAppSelector(selectDisplayedRoute) !== null;
  const status = useAppSelector(selectRouteStatus);
  const hasSummary = status === 'updating' || hasRoute;
  const suggestLoop = () => onSuggestLoop(waypoints[0] ?? null);
  const measureBlock = (block: SheetBlock) => (event: LayoutChangeEvent) =>
    onBlockLayout(block, event.nativeEvent.layout.height);

  return (
    <>
      <View style={styles.block} onLayout={measureBlock('headline')}>
        <PlanHeadline onScrub={onScrub} />
      </View>
      <View style={hasSummary && styles.block} onLayout={measureBlock('controls')}>
        {hasSummary ? <RoutingModeControl /> : <WaypointEditor {...props} />}
      </View>
      <View style={styles.block} onLayout={measureBlock('extras')}>
        {hasSummary ? (
          <RouteOverview isExpanded={isExpanded} onToggle={() => onExpandedChange(!isExpanded)} />
        ) : (
          <NextStep onSuggestLoop={suggestLoop} />
        )}
      </View>
      {hasSummary && <WaypointEditor {...props} />}
      <View style={styles.details}>
        {status === 'incomplete' && <ExplainedRoutingMode />}
        <PlanTools
          onCleared={() => onExpandedChange(false)}
          onSuggestLoop={hasSummary ? suggestLoop : undefined}
        />
        <RouteDetails onSelectSight={props.onSelectSight} />
      </View>
    </>
  );
}

/** The likeliest way to a route for a plan that has none. */
function NextStep({ onSuggestLoop }: { onSuggestLoop(): void }) {
  const { t } = useTranslation();
  const { isStartMissing, planMode } = useAppSelector(selectPlan);
  const hasFailed = useAppSelector(selectRouteStatus) === 'failed';

  if (hasFailed) {
    return (
      <View style={styles.nextStep}>
        <RoutingModeControl />
      </View>
    );
  }
  if (isStartMissing && planMode === 'door') {
    return <StartAtLocationButton style={styles.nextStep} />;
  }
  return (
    <Button
      variant="tonal"
      icon="autorenew"
      label={t('planner.loop.suggest')}
      onPress={onSuggestLoop}
      style={styles.nextStep}
    />
  );
}

function ExplainedRoutingMode() {
  const { t } = useTranslation();
  const { routingMode } = useAppSelector(selectPlan);
  return (
    <View style={styles.routingMode}>
      <RoutingModeControl />
      <Text variant="label" color="textSecondary">
        {t(`planner.routingModeHint.${routingMode}`)}
      </Text>
    </View>
  );
}

function RouteDetails({ onSelectSight }: Pick<PlanSheetContentProps, 'onSelectSight'>) {
  const route = useAppSelector(selectDisplayedRoute);
  return (
    route && (
      <>
        <RouteShares sections={route.sections} />
        <RouteSights sights={route.sights} onSelect={onSelectSight} />
      </>
    )
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  details: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  nextStep: { marginVertical: SPACING.xs },
  routingMode: { gap: SPACING.sm },
});
