import { SPACING } from '@spokeway/core/design/dimensions';
import { selectRouteStatus } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { SHEET_HANDLE_HEIGHT, SheetGrabber } from '../common/ExpandableSheet';
import { Touchable } from '../common/Touchable';

const HANDLE_HIT_SLOP = { bottom: 22 };

interface PlanSheetHandleProps {
  isExpanded: boolean;
  onToggle(): void;
}

/** A press is the alternative to dragging the sheet. */
export function PlanSheetHandle({ isExpanded, onToggle }: PlanSheetHandleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUpdating = useAppSelector(selectRouteStatus) === 'updating';

  return (
    <View testID="plan-sheet-handle" style={styles.row}>
      <Touchable
        aria-label={t(isExpanded ? 'planner.hideDetails' : 'planner.showDetails')}
        aria-expanded={isExpanded}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={onToggle}
        style={styles.target}
      >
        <SheetGrabber />
      </Touchable>
      {isUpdating && (
        <ActivityIndicator
          aria-label={t('planner.updating')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: SHEET_HANDLE_HEIGHT },
  target: { flex: 1 },
  spinner: { position: 'absolute', right: SPACING.lg, top: 3, transform: [{ scale: 0.7 }] },
});
