import { useNavigation } from '@react-navigation/native';
import type { Tour } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { Text } from '../common/Text';
import { ClosureNotices } from '../route/ClosureNotices';
import { ElevationChart } from '../route/ElevationChart';
import { NodeSequence } from '../route/NodeSequence';
import { RouteShares } from '../route/RouteShares';
import { RouteSights } from '../route/RouteSights';
import { ExperienceSection } from './ExperienceSection';
import { TourCover } from './TourCover';
import { TourSummary } from './TourSummary';

interface TourSectionsProps {
  tour: Tour;
  onScrub(distM: number | null): void;
}

/** Everything of Tour Detail below the map. */
export function TourSections({ tour, onScrub }: TourSectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <OfflineNotice />
      <TourSummary tour={tour} />
      <ClosureNotices geometry={tour.geometry} />
      <ElevationChart elevation={tour.elevation} plotHeight={64} onScrub={onScrub} />
      {tour.routingMode === 'shortest' && <Notice message={t('route.unpavedNotice')} />}
      {tour.isTrimmed && (
        <Notice tone="info" icon="shield-home-outline" message={t('tours.detail.trimmed')} />
      )}
      <RouteShares sections={tour.sections} />
      {tour.coverImageUrl && (
        <View style={styles.section}>
          <TourCover tour={tour} lineWidth={2.2} style={styles.photo} />
          {tour.coverImageCredit && (
            <Text variant="caption" color="textSecondary">
              {t('tours.photoCredit', { credit: tour.coverImageCredit })}
            </Text>
          )}
        </View>
      )}
      {tour.nodes.length > 0 && (
        <View style={styles.section}>
          <Text variant="heading" role="heading">
            {t('route.followNumbers')}
          </Text>
          <NodeSequence nodes={tour.nodes} layout="wrap" />
        </View>
      )}
      <RouteSights
        sights={tour.sights}
        onSelect={sight => navigation.navigate('PlaceDetail', { placeId: sight.id })}
      />
      <ExperienceSection tourId={tour.id} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: RADII.lg },
});
