import type { Palette } from '@spokeway/core/design/colors';
import { FONT_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

export const BUTTON_HEIGHT = 48;

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { background?: keyof Palette; foreground: keyof Palette }
> = {
  filled: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'accent' },
  text: { foreground: 'accent' },
  destructive: { background: 'errorContainer', foreground: 'error' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Smaller type and padding, for a long label in a shared row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, isDisabled, isLoading, style } = props;
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.textButton,
        props.isCompact && styles.compactButton,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={background ? 'subheading' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.label, props.isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  textButton: {
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  compactButton: { paddingHorizontal: SPACING.md + 2 },
  compactLabel: { fontSize: FONT_SIZES.label, lineHeight: 17 },
  label: { flexShrink: 1, textAlign: 'center' },
});
