import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { type PlaceDetail, useGetPlaceQuery } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../components/common/ActionBar';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { IconButton } from '../components/common/IconButton';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Skeleton } from '../components/common/Skeleton';
import { PassingTours } from '../components/places/PassingTours';
import { PlacePicture } from '../components/places/PlacePicture';
import { PlaceSummary } from '../components/places/PlaceSummary';
import { RideSection } from '../components/places/RideSection';
import { useOpenInPlanner } from '../components/planner/useOpenInPlanner';
import { WaypointRoleButtons } from '../components/planner/WaypointRoleButtons';
import type { RootStackParamList } from '../navigation/paramLists';

const PHOTO_HEIGHT_FRACTION = 0.3;
const ICON_HEIGHT_FRACTION = 0.2;

type PlaceDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'PlaceDetail'>;

export function PlaceDetailScreen({ route, navigation }: PlaceDetailScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { currentData: place, error, isFetching, refetch } = useGetPlaceQuery(route.params.placeId);

  function renderContent() {
    if (getErrorCode(error) === 'place_not_found') {
      return <EmptyState icon="map-marker-off-outline" title={t('errors.place_not_found')} />;
    }
    if (place) {
      return <PlaceContent key={place.id} place={place} />;
    }
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <PlaceSkeleton />
    );
  }

  return (
    <View style={[styles.fill, { paddingTop: top }]}>
      {renderContent()}
      <IconButton
        variant="floating"
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={[styles.back, { top: top + SPACING.md }]}
      />
    </View>
  );
}

function PlaceContent({ place }: { place: PlaceDetail }) {
  const { openPlaceAs } = useOpenInPlanner();
  const heightFraction = place.imageUrl ? PHOTO_HEIGHT_FRACTION : ICON_HEIGHT_FRACTION;
  const height = useWindowDimensions().height * heightFraction;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <PlacePicture place={place} iconSize={height * 0.45} style={[styles.picture, { height }]} />
        <OfflineNotice />
        <PlaceSummary place={place} />
        <RideSection place={place} />
        <PassingTours placeId={place.id} />
      </ScrollView>
      <ActionBar>
        <View style={styles.fill}>
          <WaypointRoleButtons
            suggestedRole="destination"
            onSelect={role => openPlaceAs(place, role)}
          />
        </View>
      </ActionBar>
    </>
  );
}

function PlaceSkeleton() {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * ICON_HEIGHT_FRACTION;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
      <View style={styles.picture}>
        <Skeleton height={height} borderRadius={RADII.xl} />
      </View>
      <Skeleton width="35%" height={12} />
      <Skeleton width="70%" height={24} />
      <Skeleton />
      <Skeleton width="85%" />
      <Skeleton height={190} borderRadius={RADII.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { left: SPACING.lg, position: 'absolute' },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  picture: { borderRadius: RADII.xl, marginHorizontal: -SPACING.sm },
});
