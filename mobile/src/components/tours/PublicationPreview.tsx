import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useTrimComparison } from '@spokeway/core/tours/usePublication';
import type { Tour } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { TourMap } from './TourMap';
import { TourSummary } from './TourSummary';

const PREVIEW_MAP_HEIGHT = 240;

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The tour as others will get it, over the muted line of the owner's whole tour. */
export function PublicationPreview({ preview }: { preview: Tour }) {
  const { t } = useTranslation();
  const { notice, wholeLine } = useTrimComparison(preview);

  return (
    <>
      <Card style={styles.map}>
        <TourMap route={preview} wholeLine={wholeLine} insets={NO_INSETS} isInteractive={false} />
      </Card>
      <Notice tone="info" icon="shield-home-outline" message={notice} />
      <TourSummary tour={{ ...preview, kind: 'community', isOwn: false }} />
      <Text variant="label" color="textSecondary">
        {t('tours.publication.textNotice')}
      </Text>
    </>
  );
}

export function PublicationSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={PREVIEW_MAP_HEIGHT} borderRadius={RADII.lg} />
      <Skeleton height={72} borderRadius={RADII.md} />
      <Skeleton width="35%" height={12} />
      <Skeleton width="70%" height={26} />
      <Skeleton height={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: PREVIEW_MAP_HEIGHT },
  skeleton: { gap: SPACING.lg },
});
