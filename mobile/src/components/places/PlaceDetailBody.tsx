import type { PlaceDetail } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { getPlaceName } from '@spokeway/core/places/placeTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../common/ActionBar';
import { FloatingTopBar, TOP_BAR_HEIGHT } from '../common/FloatingTopBar';
import { OfflineNotice } from '../common/OfflineNotice';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { useOpenInPlanner } from '../planner/useOpenInPlanner';
import { WaypointRoleButtons } from '../planner/WaypointRoleButtons';
import { PassingTours } from './PassingTours';
import { PlacePicture } from './PlacePicture';
import { PlaceSummary } from './PlaceSummary';
import { RideSection } from './RideSection';

const PHOTO_HEIGHT_FRACTION = 0.3;
const ICON_HEIGHT_FRACTION = 0.2;

export function PlaceDetailBody({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { openPlaceAs } = useOpenInPlanner();
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const heightFraction = place.imageUrl ? PHOTO_HEIGHT_FRACTION : ICON_HEIGHT_FRACTION;
  const height = useWindowDimensions().height * heightFraction;
  // The status bar is legible on a tint, but not on every photo.
  const pictureStyle = place.imageUrl
    ? { height, marginTop: top }
    : { height: top + height, paddingTop: top / 2 };

  return (
    <View style={styles.fill}>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsPictureHidden(nativeEvent.contentOffset.y > height - TOP_BAR_HEIGHT)
        }
      >
        <PlacePicture place={place} iconSize={height * 0.5} style={pictureStyle} />
        <View style={styles.content}>
          <PlaceSummary place={place} />
          <OfflineNotice />
          <RideSection place={place} />
          <PassingTours placeId={place.id} />
        </View>
      </ScrollView>
      <ActionBar>
        <View style={styles.actions}>
          <Text variant="captionStrong" color="textSecondary" aria-hidden>
            {t('places.useAs')}
          </Text>
          <WaypointRoleButtons
            suggestedRole="destination"
            onSelect={role => openPlaceAs(place, role)}
          />
        </View>
      </ActionBar>
      <FloatingTopBar title={isPictureHidden ? getPlaceName(t, place) : undefined} />
    </View>
  );
}

export function PlaceDetailSkeleton() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const height = useWindowDimensions().height * ICON_HEIGHT_FRACTION;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={top + height} borderRadius={0} />
      <View style={styles.content}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="70%" height={24} />
        <Skeleton />
        <Skeleton width="85%" />
        <Skeleton height={190} borderRadius={RADII.lg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flex: 1, gap: SPACING.xs, marginTop: -SPACING.xs },
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
