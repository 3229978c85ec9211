import { FONT_SIZES, SPACING } from '@spokeway/core/design/dimensions';
import type { Ref } from 'react';
import {
  type TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALES } from '../../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed, borderless input inside `TextField` and `SearchField`. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { systemText } = usePlatform();
  const { colors, colorScheme } = useTheme();
  return (
    <systemText.TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontSize: FONT_SIZES.body,
    minHeight: 46,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
