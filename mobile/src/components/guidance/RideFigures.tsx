import { RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectRide, selectRideOverview } from '@spokeway/core/guidance/guidanceSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Figure } from '../route/RouteFigures';

/** The part of the ride's sheet that is always visible. */
export function RideFigures({ onEnd }: { onEnd(): void }) {
  const { t } = useTranslation();
  const { formatTime, getDistanceQuantity, getSpeedQuantity } = useFormatters();
  const { arrivalAtMs, remainingM, riddenFraction } = useAppSelector(selectRideOverview)!;
  const { fix, isSignalWeak } = useAppSelector(selectRide)!;
  const speedMps = isSignalWeak ? null : (fix?.speedMps ?? null);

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
      <ProgressBar label={t('guidance.progress')} fraction={riddenFraction} />
    </View>
  );
}

const styles = StyleSheet.create({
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
});
