import { SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';

/** A row of buttons pinned to the bottom of a screen. Give the main one `flex: 1`. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderTopColor: colors.divider,
      borderTopWidth: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
  });
