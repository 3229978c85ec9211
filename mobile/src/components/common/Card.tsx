import { RADII } from '@spokeway/core/design/dimensions';
import { Children, Fragment, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  accessibilityLabel?: string;
  /** Draws a line between the children, as in a group of `ListRow`s. */
  hasDividers?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An outlined surface without padding. */
export function Card({ children, onPress, accessibilityLabel, hasDividers, style }: CardProps) {
  const styles = useThemedStyles(createStyles);
  const content = hasDividers
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))
    : children;

  if (!onPress) {
    return <View style={[styles.card, style]}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.divider,
      borderRadius: RADII.lg,
      borderWidth: 1,
      overflow: 'hidden',
    },
    divider: { backgroundColor: colors.divider, height: 1 },
  });
