import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.target, label.includes(' ') && styles.wrappingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { backgroundColor: colors.surfaceStrong, borderRadius: RADII.xl, flexDirection: 'row' },
    target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
    // A label of one word must keep its width, or it would break inside the word.
    wrappingTarget: { flexShrink: 1 },
    segment: {
      borderRadius: RADII.xl,
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
    },
    selected: { backgroundColor: colors.background, boxShadow: `0 1px 3px ${colors.shadow}` },
    label: { textAlign: 'center' },
  });
