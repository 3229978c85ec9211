import type { EditorFormState } from '@spokeway/core/backOffice/useEditorForm';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Form } from '../../components/common/Form';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Notice } from '../../components/common/Notice';
import { Row, Stack } from '../../components/common/Stack';
import { useBanner } from '../../hooks/useBanner';
import { Workspace } from './Workspace';
import styles from './Workspace.module.css';

interface Deletion {
  title: string;
  message: string;
  run(): Promise<unknown>;
}

interface FormWorkspaceProps extends PropsWithChildren {
  title: string;
  /** The list to which Back, Save and Delete lead. */
  listPath: string;
  form: EditorFormState;
  deletion?: Deletion;
  /** A field that stays visible above the buttons. */
  pinnedField?: ReactNode;
  map: ReactNode;
}

export function FormWorkspace(props: FormWorkspaceProps) {
  const { title, listPath, form, deletion, pinnedField, map, children } = props;
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { showBanner } = useBanner();
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = form.isSaved || isDeleted;

  useEffect(() => {
    if (isFinished) {
      showBanner(t(isDeleted ? 'backOffice.form.deleted' : 'backOffice.form.saved'));
      void navigate(listPath);
    }
  }, [isFinished, isDeleted, listPath, navigate, showBanner, t]);

  const footer = (
    <Stack gap="md">
      {form.errorText && <Notice tone="error">{form.errorText}</Notice>}
      {pinnedField}
      <Row>
        <Button className={styles.mainButton} isLoading={form.isSubmitting} onClick={form.submit}>
          {t('common.save')}
        </Button>
        {deletion && <DeleteButton deletion={deletion} onDeleted={() => setIsDeleted(true)} />}
      </Row>
    </Stack>
  );

  return (
    <Workspace backPath={listPath} {...{ title, footer, map }}>
      <LeaveGuard hasChanges={form.isDirty && !isFinished} />
      <Form onSubmit={form.submit}>
        {children}
        {/* Enter submits a form with several fields only if it contains a submit button. */}
        <button type="submit" hidden disabled={form.isSubmitting} />
      </Form>
    </Workspace>
  );
}

function DeleteButton({ deletion, onDeleted }: { deletion: Deletion; onDeleted(): void }) {
  const { t } = useTranslation();
  const { showErrorBanner } = useBanner();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  function confirmDeletion() {
    setStatus('deleting');
    void deletion
      .run()
      .then(onDeleted, showErrorBanner)
      .finally(() => setStatus('idle'));
  }

  return (
    <>
      <Button variant="text" onClick={() => setStatus('confirming')}>
        {t('common.delete')}
      </Button>
      {status !== 'idle' && (
        <ConfirmDialog
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('common.delete')}
          isLoading={status === 'deleting'}
          onConfirm={confirmDeletion}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
