import { SPACING } from '@spokeway/core/design/dimensions';
import { selectCanUndo, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { clearPlan, reversePlan, undoEdit } from '@spokeway/core/planner/plannerSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Chip } from '../common/Chip';

interface PlanToolsProps {
  onCleared(): void;
  onSuggestLoop?(): void;
}

/** The edits that apply to the whole plan. */
export function PlanTools({ onCleared, onSuggestLoop }: PlanToolsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showBanner } = useBanner();
  const canUndo = useAppSelector(selectCanUndo);
  const waypointCount = useAppSelector(selectPlan).waypoints.length;
  const undo = () => dispatch(undoEdit());

  function clear() {
    dispatch(clearPlan());
    onCleared();
    showBanner(t('planner.cleared'), { action: { label: t('planner.undo'), onPress: undo } });
  }

  return (
    <View style={styles.row}>
      {canUndo && <ToolChip icon="undo" label={t('planner.undo')} onPress={undo} />}
      {waypointCount > 1 && (
        <ToolChip
          icon="swap-vertical"
          label={t('planner.reverse')}
          onPress={() => dispatch(reversePlan())}
        />
      )}
      {waypointCount > 0 && (
        <ToolChip icon="delete-outline" label={t('planner.clear')} onPress={clear} />
      )}
      {onSuggestLoop && (
        <ToolChip icon="autorenew" label={t('planner.loop.suggest')} onPress={onSuggestLoop} />
      )}
    </View>
  );
}

/** Grows, so that each row of chips fills the sheet's width. */
function ToolChip(props: ComponentProps<typeof Chip>) {
  return (
    <View style={styles.tool}>
      <Chip {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  row: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
