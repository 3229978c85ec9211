import { importGpxFile } from '@spokeway/core/downloads/downloadActions';
import { selectRunningImport } from '@spokeway/core/downloads/downloadsSlice';
import { getMatchNotice } from '@spokeway/core/downloads/downloadTexts';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { useDownloadAction } from './useDownloadAction';

export function useGpxImport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { downloads, fileExchange } = usePlatform();
  const { showBanner } = useBanner();
  const isImporting = useAppSelector(state => selectRunningImport(state) !== null);

  const { run, isRunning } = useDownloadAction(async () => {
    const file = await fileExchange.pickGpxFile();
    if (file) {
      const { fileName, summary } = await dispatch(importGpxFile(downloads, file));
      const notice = summary && getMatchNotice(t, summary);
      const message = notice ?? t('downloads.imported', { name: removeGpxExtension(fileName) });
      showBanner(message, { tone: notice ? 'info' : 'success' });
    }
  });

  return { startImport: run, isImporting, canImport: !isRunning && !isImporting };
}
