import { SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { ActionBar } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Buttons pinned to the bottom, above the keyboard when it is open. */
  actions?: ReactNode;
  /** False gives a list or a map the whole area below the header, without padding. */
  isScrollable?: boolean;
}

export function Screen({ actions, isScrollable = true, children, ...headerProps }: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.lg + (actions ? 0 : bottomInset);

  // Android draws edge to edge and does not resize the window, so both systems need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {actions && <ActionBar>{actions}</ActionBar>}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    content: {
      flexGrow: 1,
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
    },
    fill: { flex: 1 },
  });
