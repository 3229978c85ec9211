import { useTrimComparison } from '@spokeway/core/tours/usePublication';
import type { Tour } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { TourMap } from './TourMap';
import { TourSummary } from './TourSummary';

export const PREVIEW_MAP_HEIGHT = 240;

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

const styles = StyleSheet.create({ map: { height: PREVIEW_MAP_HEIGHT } });
