import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  style?: StyleProp<ViewStyle>;
}

/** The label is visible and part of the touch target. */
export function Switch({ label, value, onChange, style }: SwitchProps) {
  const styles = useThemedStyles(createStyles);
  const thumbOffsetStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }),
    [value],
  );

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbOffsetStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.sm,
      justifyContent: 'space-between',
      minHeight: MIN_TOUCH_SIZE,
    },
    label: { flexShrink: 1 },
    track: {
      backgroundColor: colors.controlOutline,
      borderRadius: RADII.pill,
      padding: TRACK_PADDING,
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: {
      backgroundColor: colors.onAccent,
      borderRadius: RADII.pill,
      height: THUMB_SIZE,
      width: THUMB_SIZE,
    },
  });
