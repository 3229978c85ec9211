import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { Download } from '@spokeway/core/downloads/download';
import { getStatusLine } from '@spokeway/core/downloads/downloadTexts';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { removeGpxExtension } from '@spokeway/core/gpx/fileName';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useIsLargeText, useLineLimit } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { TourCover } from '../tours/TourCover';
import { NavigateDownloadButton } from './NavigateDownloadButton';
import { OfflineMapControl } from './OfflineMapControl';

const THUMBNAIL_SIZE = 72;

interface DownloadCardProps {
  download: Download;
  onOpenMenu(): void;
}

export function DownloadCard({ download, onOpenMenu }: DownloadCardProps) {
  const { fileName, sizeBytes, createdAt, summary } = download;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);
  const { packs } = usePlatform().downloads;
  const isLargeText = useIsLargeText();
  const lineLimit = useLineLimit(2);
  const name = removeGpxExtension(fileName);
  const statusColor = summary?.matchStatus === 'full' ? 'accent' : summary ? 'warning' : 'error';

  return (
    <Card hasDividers>
      <View style={styles.header}>
        {!isLargeText && <Thumbnail download={download} />}
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={lineLimit} style={styles.name}>
            {name}
          </Text>
          <Text variant="captionStrong" color={statusColor}>
            {getStatusLine(t, formatters, summary)}
          </Text>
          <Text variant="label" color="textSecondary">
            {`${formatters.formatFileSize(sizeBytes)} · ${formatters.formatDate(createdAt)}`}
          </Text>
        </View>
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label={t('downloads.moreActions', { name })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
      {summary && (
        // A list recycles its cards, and the key resets their running states.
        <View key={download.id} style={isLargeText ? styles.stackedFooter : styles.footer}>
          <View style={!isLargeText && styles.map}>
            {packs && <OfflineMapControl download={download} packs={packs} />}
          </View>
          <NavigateDownloadButton download={download} />
        </View>
      )}
    </Card>
  );
}

function Thumbnail({ download: { id, tourId, summary } }: { download: Download }) {
  const styles = useThemedStyles(createStyles);
  if (!summary) {
    return (
      <View style={[styles.thumbnail, styles.damaged]}>
        <Icon name="file-alert-outline" size={THUMBNAIL_SIZE / 2} color="error" />
      </View>
    );
  }
  const shape = { type: 'LineString', coordinates: summary.shape } as const;
  const tour = { id: tourId ?? id, shape, coverImageUrl: null };
  return <TourCover tour={tour} lineWidth={3.2} style={styles.thumbnail} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: 10 },
    thumbnail: { borderRadius: RADII.md, height: THUMBNAIL_SIZE, width: THUMBNAIL_SIZE },
    damaged: {
      alignItems: 'center',
      backgroundColor: colors.errorContainer,
      justifyContent: 'center',
    },
    texts: { flex: 1, gap: 2 },
    name: { marginRight: MIN_TOUCH_SIZE - SPACING.lg },
    menuButton: { position: 'absolute', right: 0, top: 0 },
    footer: {
      alignItems: 'center',
      columnGap: SPACING.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACING.sm,
      paddingLeft: SPACING.md,
    },
    stackedFooter: { gap: SPACING.sm, padding: 10 },
    map: { flexBasis: 110, flexGrow: 1 },
  });
