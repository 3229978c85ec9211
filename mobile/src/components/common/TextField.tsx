import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
}

/** `secureTextEntry` adds a button that reveals the text. */
export function TextField({ label, hint, error, secureTextEntry, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error || hint;

  return (
    <View style={styles.field}>
      <Text variant="labelStrong">{label}</Text>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!message && (
        <Text variant="label" color={error ? 'error' : 'textSecondary'} aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      alignItems: 'center',
      borderColor: colors.controlOutline,
      borderRadius: RADII.md,
      borderWidth: 1,
      flexDirection: 'row',
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    input: { paddingHorizontal: SPACING.md },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
  });
