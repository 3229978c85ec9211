import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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

/** Confirms a destructive action. `children` appear between the message and the buttons. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, title, message, confirmLabel, isConfirming, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay label={title} isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {props.children}
        <Button
          variant="destructive"
          label={confirmLabel}
          isLoading={isConfirming}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
    dialog: {
      backgroundColor: colors.raised,
      borderRadius: RADII.xl,
      flexGrow: 0,
      maxHeight: '80%',
      maxWidth: 360,
      width: '100%',
    },
    content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
    confirmButton: { marginTop: SPACING.md },
  });
