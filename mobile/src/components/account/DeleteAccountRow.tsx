import { useAccountDeletion } from '@spokeway/core/account/accountHooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { isDialogOpen, isDeleting, errorText, openDialog, closeDialog, confirmDeletion } =
    useAccountDeletion(() => showBanner(t('account.deleted')));

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('account.deleteAccount')}
        trailing={null}
        isDestructive
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        isConfirming={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      >
        {errorText !== null && <Notice tone="error" message={errorText} />}
      </ConfirmDialog>
    </>
  );
}
