import { SPACING } from '@spokeway/core/design/dimensions';
import { selectCanUndo, selectDisplayedRoute } from '@spokeway/core/planner/plannerSelectors';
import { undoEdit } from '@spokeway/core/planner/plannerSlice';
import type { PlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../common/IconButton';

/** The map's attribution lies between the buttons and the sheet. */
const ATTRIBUTION_HEIGHT = 28;

interface PlanMapButtonsProps {
  sheetHeight: number;
  camera: PlanCamera;
}

/** Undo and "show the whole route", above the sheet. */
export function PlanMapButtons({ sheetHeight, camera }: PlanMapButtonsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const hasRoute = useAppSelector(selectDisplayedRoute) !== null;

  return (
    <View style={[styles.row, { bottom: sheetHeight + ATTRIBUTION_HEIGHT }]}>
      {canUndo && (
        <IconButton
          variant="floating"
          icon="undo"
          label={t('planner.undo')}
          onPress={() => dispatch(undoEdit())}
        />
      )}
      {hasRoute && !camera.isFollowing && (
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label={t('planner.showRoute')}
          onPress={camera.fitPlan}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    left: SPACING.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
});
