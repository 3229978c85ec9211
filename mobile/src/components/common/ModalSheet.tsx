import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ModalSheetProps {
  title: string;
  isVisible: boolean;
  onClose(): void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** A sheet as tall as its padded, scrolling content, which stays above the keyboard. */
export function ModalSheet(props: PropsWithChildren<ModalSheetProps>) {
  const { title, isVisible, onClose, footer, children } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);

  return (
    <Overlay label={title} isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, { marginTop: insets.top + SPACING.lg }]}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.md : paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      backgroundColor: colors.raised,
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      flexShrink: 1,
    },
    header: { alignItems: 'center', flexDirection: 'row', padding: SPACING.sm },
    title: { flex: 1, margin: SPACING.sm, minWidth: 0 },
    footer: {
      borderTopColor: colors.divider,
      borderTopWidth: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
    content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  });
