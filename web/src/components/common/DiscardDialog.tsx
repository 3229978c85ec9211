import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before unsaved input is discarded. */
export function DiscardDialog({ onConfirm, onCancel }: { onConfirm(): void; onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('tours.form.discardTitle')}
      message={t('tours.form.discardMessage')}
      confirmLabel={t('tours.form.discard')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
