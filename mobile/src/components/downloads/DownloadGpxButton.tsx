import { useNavigation } from '@react-navigation/native';
import { saveRoute } from '@spokeway/core/downloads/downloadActions';
import type { RouteDownload } from '@spokeway/core/downloads/downloadContent';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../common/IconButton';
import { useDownloadAction } from './useDownloadAction';

/** Saves a route or a tour into My downloads. Null disables the button. */
export function DownloadGpxButton({ routeDownload }: { routeDownload: RouteDownload | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { downloads } = usePlatform();
  const { showBanner } = useBanner();

  const { run, isRunning } = useDownloadAction(async () => {
    if (!routeDownload) {
      return;
    }
    const { fileName } = await dispatch(saveRoute(downloads, routeDownload));
    showBanner(t('downloads.saved', { name: removeGpxExtension(fileName) }), {
      action: { label: t('downloads.show'), onPress: () => navigation.navigate('MyDownloads') },
    });
  });

  return (
    <IconButton
      variant="tonal"
      icon="tray-arrow-down"
      label={t('downloads.downloadGpx')}
      isDisabled={!routeDownload}
      isLoading={isRunning}
      onPress={run}
    />
  );
}
