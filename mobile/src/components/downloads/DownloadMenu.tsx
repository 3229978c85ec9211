import type { Download } from '@spokeway/core/downloads/download';
import { deleteDownload } from '@spokeway/core/downloads/downloadActions';
import { removeOfflineMap } from '@spokeway/core/downloads/offlineMapActions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { RenameSheet } from './RenameSheet';
import { useDownloadAction } from './useDownloadAction';

type MenuAction = 'share' | 'rename' | 'removeMap' | 'delete';

interface DownloadMenuProps {
  download: Download;
  isVisible: boolean;
  onClose(): void;
}

/** The menu, and the sheet or dialog that follows it. It must stay mounted after it closes. */
export function DownloadMenu({ download, isVisible, onClose }: DownloadMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { downloads, fileExchange } = usePlatform();
  const { showBanner } = useBanner();
  const [step, setStep] = useState<'rename' | 'delete' | null>(null);
  const name = removeGpxExtension(download.fileName);

  const sharing = useDownloadAction(() => fileExchange.shareGpxFile(download));
  const mapRemoval = useDownloadAction(async () => {
    await dispatch(removeOfflineMap(downloads, download.id));
    showBanner(t('downloads.map.removed'));
  });
  const deletion = useDownloadAction(async () => {
    setStep(null);
    await dispatch(deleteDownload(downloads, download));
    showBanner(t('downloads.deleted'));
  });
  const actions: Record<MenuAction, () => void> = {
    share: sharing.run,
    rename: () => setStep('rename'),
    removeMap: mapRemoval.run,
    delete: () => setStep('delete'),
  };

  return (
    <>
      <OptionSheet
        title={name}
        isVisible={isVisible}
        options={useMenuOptions(download)}
        onSelect={action => actions[action]()}
        onClose={onClose}
      />
      {step === 'rename' && <RenameSheet download={download} onClose={() => setStep(null)} />}
      <ConfirmDialog
        isVisible={step === 'delete'}
        title={t('downloads.deleteTitle')}
        message={t(`downloads.deleteMessage${download.offlineMap ? 'WithMap' : ''}`, { name })}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.run}
        onCancel={() => setStep(null)}
      />
    </>
  );
}

function useMenuOptions({ offlineMap }: Download): SheetOption<MenuAction>[] {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const options: SheetOption<MenuAction>[] = [
    { value: 'share', icon: 'share-variant-outline', label: t('downloads.share') },
    { value: 'rename', icon: 'pencil-outline', label: t('downloads.rename') },
  ];
  if (offlineMap) {
    options.push({
      value: 'removeMap',
      icon: 'map-minus',
      label: t('downloads.map.remove'),
      description: t('downloads.map.removeHint', { size: formatFileSize(offlineMap.sizeBytes) }),
    });
  }
  return [
    ...options,
    { value: 'delete', icon: 'delete-outline', label: t('common.delete'), isDestructive: true },
  ];
}
