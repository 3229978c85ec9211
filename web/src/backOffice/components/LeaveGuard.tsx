import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';

/** Asks before a navigation or a reload discards a form's changes. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(hasChanges);
  useBeforeUnload(event => hasChanges && event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('tours.form.discardTitle')}
        message={t('tours.form.discardMessage')}
        confirmLabel={t('tours.form.discard')}
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      />
    )
  );
}
