import { deleteAccount } from '@spokeway/core/account/accountActions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showBanner } = useBanner();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function openDialog() {
    setErrorText(null);
    setIsDialogOpen(true);
  }

  async function confirmDeletion() {
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      showBanner(t('account.deleted'));
    } catch (error) {
      setErrorText(getErrorText(t, error));
    }
    setIsDeleting(false);
  }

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
        onCancel={() => setIsDialogOpen(false)}
      >
        {errorText !== null && <Notice tone="error" message={errorText} />}
      </ConfirmDialog>
    </>
  );
}
