import {
  type TourForm,
  type TourTextFieldName,
  useTourTextField,
} from '@spokeway/core/tours/useTourForm';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Dialog } from '../common/Dialog';
import { DiscardDialog } from '../common/DiscardDialog';
import { TextArea, TextField } from '../common/Field';
import { Form } from '../common/Form';
import { LeaveGuard } from '../common/LeaveGuard';
import { Notice } from '../common/Notice';
import { Stack } from '../common/Stack';

interface TourFormDialogProps extends PropsWithChildren {
  title: string;
  form: TourForm;
  buttons: ReactNode;
  onSubmit(): void;
  onClose(): void;
}

/** A dialog that shows the form's failure, and asks before it discards the user's input. */
export function TourFormDialog(props: TourFormDialogProps) {
  const { title, form, buttons, onSubmit, onClose, children } = props;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Dialog title={title} onClose={form.isDirty ? () => setIsConfirming(true) : onClose}>
        <Form onSubmit={onSubmit}>
          {children}
          {form.errorText && <Notice tone="error">{form.errorText}</Notice>}
          <Stack gap="sm">{buttons}</Stack>
        </Form>
      </Dialog>
      {isConfirming && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />
      )}
      {/* A successful submission can itself open another page. */}
      <LeaveGuard hasChanges={form.isDirty && !form.isSubmitting} />
    </>
  );
}

export function TourTextField({ form, name }: { form: TourForm; name: TourTextFieldName }) {
  const field = useTourTextField(form, name);
  return name === 'title' ? (
    <TextField {...field} data-autofocus autoComplete="off" />
  ) : (
    <TextArea {...field} />
  );
}
