import type { Palette } from '@spokeway/core/design/colors';
import { use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { FontScaleLimitContext } from '../../theme/largeText';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { systemText } = usePlatform();
  const { colors } = useTheme();
  const ownLimit = props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  return (
    <systemText.Text
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
      maxFontSizeMultiplier={Math.min(ownLimit, use(FontScaleLimitContext))}
    />
  );
}
