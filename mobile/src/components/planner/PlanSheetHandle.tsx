import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { selectRouteStatus } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Touchable } from '../common/Touchable';

export const SHEET_HANDLE_HEIGHT = 22;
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
    <View style={styles.row}>
      <Touchable
        aria-label={t(isExpanded ? 'planner.hideDetails' : 'planner.showDetails')}
        aria-expanded={isExpanded}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={onToggle}
        style={styles.target}
      >
        <View style={[styles.indicator, { backgroundColor: colors.controlOutline }]} />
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
  target: { alignItems: 'center', flex: 1, paddingTop: SPACING.sm },
  indicator: { borderRadius: RADII.pill, height: 4, opacity: 0.6, width: 36 },
  spinner: { position: 'absolute', right: SPACING.lg, top: 3, transform: [{ scale: 0.7 }] },
});
