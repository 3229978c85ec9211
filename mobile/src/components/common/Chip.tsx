import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave undefined for a chip that runs an action or opens a sheet. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For use over a map. */
  isFloating?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, trailingIcon, isFloating }: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="labelStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color={color} style={styles.trailingIcon} />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, floatingStyle }: Theme) =>
  StyleSheet.create({
    target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    chip: {
      alignItems: 'center',
      borderColor: colors.divider,
      borderRadius: RADII.pill,
      borderWidth: 1,
      flexDirection: 'row',
      gap: SPACING.xs,
      justifyContent: 'center',
      minHeight: 36,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: 13,
    },
    trailingIcon: { marginRight: -SPACING.xs },
    floating: { ...floatingStyle, borderColor: floatingStyle.backgroundColor },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  });
