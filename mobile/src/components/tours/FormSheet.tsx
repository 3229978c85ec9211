import type { TourForm } from '@spokeway/core/tours/useTourForm';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  form: TourForm;
  buttons: ReactNode;
  onClose(): void;
}

/** A sheet that shows the form's failure, and asks before it discards the user's input. */
export function FormSheet({ title, form, buttons, onClose, children }: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ModalSheet
        title={title}
        isVisible={!isConfirming}
        onClose={form.isDirty ? () => setIsConfirming(true) : onClose}
        footer={
          <>
            {form.errorText && <Notice tone="error" message={form.errorText} />}
            {buttons}
          </>
        }
      >
        {children}
      </ModalSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('tours.form.discardTitle')}
        message={t('tours.form.discardMessage')}
        confirmLabel={t('tours.form.discard')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
