import type { Download } from '@spokeway/core/downloads/download';
import { readDownloadContent } from '@spokeway/core/downloads/downloadActions';
import { getMatchNotice } from '@spokeway/core/downloads/downloadTexts';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../common/Button';
import { useStartRide } from '../guidance/useStartRide';
import { useDownloadAction } from './useDownloadAction';

export function NavigateDownloadButton({ download }: { download: Download }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { downloads } = usePlatform();
  const { showBanner } = useBanner();
  const startRide = useStartRide();

  const { run, isRunning } = useDownloadAction(async () => {
    const { ride, summary } = await dispatch(readDownloadContent(downloads, download));
    if (summary.distanceM === 0) {
      showBanner(t('downloads.tooShort'), { tone: 'warning' });
      return;
    }
    // Guidance itself points out a line without any turns.
    const notice = summary.matchStatus === 'partial' && getMatchNotice(t, summary);
    const title = removeGpxExtension(download.fileName);
    startRide({ ...ride, title, tourId: download.tourId, warnings: notice ? [notice] : [] });
  });

  return (
    <Button variant="tonal" label={t('guidance.navigate')} isLoading={isRunning} onPress={run} />
  );
}
