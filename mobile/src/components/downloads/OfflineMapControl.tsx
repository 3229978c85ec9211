import { MIN_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import type { OfflinePacks } from '@spokeway/core/downloads/deviceServices';
import type { Download } from '@spokeway/core/downloads/download';
import {
  type MapTask,
  selectMapTask,
  updateMapTask,
} from '@spokeway/core/downloads/downloadsSlice';
import { saveOfflineMap } from '@spokeway/core/downloads/offlineMapActions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useDownloadAction } from './useDownloadAction';

/** Offers, tracks or confirms the offline map of a download. */
export function OfflineMapControl({
  download,
  packs,
}: {
  download: Download;
  packs: OfflinePacks;
}) {
  const { id, fileName, offlineMap } = download;
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const dispatch = useAppDispatch();
  const { library } = usePlatform().downloads;
  const { showBanner } = useBanner();
  const task = useAppSelector(state => selectMapTask(state, id));

  const { run } = useDownloadAction(async () => {
    if (await dispatch(saveOfflineMap({ library, packs }, download))) {
      showBanner(t('downloads.map.saved', { name: removeGpxExtension(fileName) }));
    }
  });

  if (download.summary?.matchStatus === 'outsideRegion') {
    return (
      <Text variant="caption" color="textSecondary">
        {t('downloads.map.unavailable')}
      </Text>
    );
  }
  if (task) {
    const cancelTask = () => dispatch(updateMapTask({ id, isCancelled: true }));
    return <MapProgress task={task} onCancel={cancelTask} />;
  }
  if (offlineMap) {
    return (
      <View style={styles.row}>
        <Icon name="check-circle" size={20} color="success" />
        <View style={styles.label}>
          <Text variant="label">{t('downloads.map.available')}</Text>
          <Text variant="caption" color="textSecondary">
            {formatFileSize(offlineMap.sizeBytes)}
          </Text>
        </View>
      </View>
    );
  }
  const label = t('downloads.map.save');
  return (
    <Touchable aria-label={label} onPress={run} style={styles.row}>
      <Icon name="map-plus" size={20} color="accent" />
      <Text variant="labelStrong" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function MapProgress({ task, onCancel }: { task: MapTask; onCancel(): void }) {
  const { t } = useTranslation();
  const { formatFileSize, formatPercent } = useFormatters();

  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <Text variant="caption" color="textSecondary">
          {`${formatPercent(task.fraction)} · ${formatFileSize(task.sizeBytes)}`}
        </Text>
        <ProgressBar label={t('downloads.map.saving')} fraction={task.fraction} />
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('downloads.map.cancel')}
        isLoading={task.isCancelled}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  progressRow: { alignItems: 'center', flexDirection: 'row' },
  progress: { flex: 1, gap: SPACING.xs },
});
