import type { Download } from '@spokeway/core/downloads/download';
import { useRenameForm } from '@spokeway/core/downloads/useRenameForm';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { TextField } from '../common/TextField';

export function RenameSheet({ download, onClose }: { download: Download; onClose(): void }) {
  const { t } = useTranslation();
  const form = useRenameForm(usePlatform().downloads, download, onClose);

  return (
    <ModalSheet title={t('downloads.rename')} isVisible onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('downloads.name')}
        value={form.name}
        hint={form.hint}
        error={form.errorText}
        onChangeText={form.setName}
        onSubmitEditing={form.submit}
      />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
    </ModalSheet>
  );
}
