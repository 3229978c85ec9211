import type { Palette } from '@spokeway/core/design/colors';
import type { TextProps as NativeTextProps } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'figure'];

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { systemText } = usePlatform();
  const { colors } = useTheme();
  const isLarge = LARGE_VARIANTS.includes(variant);
  return (
    <systemText.Text
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
