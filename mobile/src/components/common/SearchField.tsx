import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** For use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ isFloating, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.field, isFloating && styles.floating, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, floatingStyle }: Theme) =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      borderColor: colors.divider,
      borderRadius: RADII.pill,
      borderWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
    },
    floating: { ...floatingStyle, borderColor: floatingStyle.backgroundColor },
  });
