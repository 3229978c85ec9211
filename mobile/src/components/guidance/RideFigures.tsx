import { RADII, RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectRide, selectRideOverview } from '@spokeway/core/guidance/guidanceSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { IconButton } from '../common/IconButton';
import { Figure } from '../route/RouteFigures';

/** The part of the ride's sheet that is always visible. */
export function RideFigures({ onEnd }: { onEnd(): void }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatTime, getDistanceQuantity, getSpeedQuantity } = useFormatters();
  const { arrivalAtMs, remainingM, riddenFraction } = useAppSelector(selectRideOverview)!;
  const { fix, isSignalWeak } = useAppSelector(selectRide)!;
  const speedMps = isSignalWeak ? null : (fix?.speedMps ?? null);
  const percent = Math.round(riddenFraction * 100);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <Figure label={t('guidance.remaining')} quantity={getDistanceQuantity(remainingM)} />
          <Figure
            label={t('guidance.arrival')}
            quantity={arrivalAtMs === null ? null : { value: formatTime(arrivalAtMs), unit: '' }}
          />
          <Figure
            label={t('guidance.speed')}
            quantity={speedMps === null ? null : getSpeedQuantity(speedMps)}
          />
        </View>
        <IconButton
          variant="destructive"
          icon="close"
          label={t('guidance.end.action')}
          size={RIDING_TOUCH_SIZE}
          onPress={onEnd}
        />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('guidance.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.bar}
      >
        <View style={[styles.ridden, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Presses pass through to the sheet's handle, which lies beneath.
    container: { pointerEvents: 'box-none', gap: SPACING.md, paddingHorizontal: SPACING.lg },
    row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, pointerEvents: 'box-none' },
    figures: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      pointerEvents: 'none',
    },
    bar: {
      backgroundColor: colors.divider,
      borderRadius: RADII.pill,
      height: 6,
      overflow: 'hidden',
    },
    ridden: { backgroundColor: colors.accent, flex: 1 },
  });
