import type { Palette } from '@spokeway/core/design/colors';
import type { TextProps as NativeTextProps } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { systemText } = usePlatform();
  const { colors } = useTheme();
  return (
    <systemText.Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
