import type { Palette } from '@spokeway/core/design/colors';
import { MIN_TOUCH_SIZE, RADII } from '@spokeway/core/design/dimensions';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { BUTTON_COLORS, BUTTON_HEIGHT } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  ...BUTTON_COLORS,
  plain: { background: undefined, foreground: 'text' },
  floating: { background: undefined, foreground: 'text' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: keyof Palette;
  /** The diameter. By default, a variant with a background is as tall as a `Button`. */
  size?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', isDisabled, isLoading, style } = props;
  const { colors, floatingStyle } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const { color = foreground, size = background ? BUTTON_HEIGHT : MIN_TOUCH_SIZE } = props;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { height: size, width: size },
        background && { backgroundColor: colors[background] },
        variant === 'floating' && floatingStyle,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.pill, justifyContent: 'center' },
});
