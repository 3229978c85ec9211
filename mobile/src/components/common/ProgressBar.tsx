import { RADII } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';

const MIN_VISIBLE_PERCENT = 3;

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(fraction * 100);
  const widthPercent = fraction > 0 ? Math.max(percent, MIN_VISIBLE_PERCENT) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${widthPercent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { backgroundColor: colors.divider, borderRadius: RADII.pill, height: 6 },
    fill: { backgroundColor: colors.accent, borderRadius: RADII.pill, height: '100%' },
  });
