import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import styles from './Dialog.module.css';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, isLoading, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();

  return (
    <Dialog title={title} onClose={onCancel}>
      <Stack gap="xl">
        <Text isMuted>{message}</Text>
        {children}
        <Row justify="end" className={styles.buttons}>
          <Button variant="tonal" data-autofocus onClick={onCancel}>
            {t('common.cancel')}
          </Button>
          <Button variant="danger" isLoading={isLoading} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Row>
      </Stack>
    </Dialog>
  );
}
