import { SPACING } from '@spokeway/core/design/dimensions';
import type { ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** A pressable row defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  /** Makes the row one choice of several, with a radio mark. */
  isSelected?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, onPress, isDestructive, isSelected } = props;
  const role: Role = isSelected === undefined ? 'button' : 'radio';
  const hasChevron = onPress && role === 'button' && trailing === undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {role === 'radio' && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'controlOutline'}
        />
      )}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
