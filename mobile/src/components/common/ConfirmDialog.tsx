import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. `children` stay in view above the buttons. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, title, message, confirmLabel, isConfirming, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay label={title} isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View style={styles.actions}>
          {props.children}
          <Button
            variant="destructive"
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
    dialog: {
      backgroundColor: colors.raised,
      borderRadius: RADII.xl,
      maxHeight: '86%',
      maxWidth: 360,
      overflow: 'hidden',
      width: '100%',
    },
    texts: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
    actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  });
