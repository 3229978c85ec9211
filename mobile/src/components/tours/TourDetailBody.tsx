import { useNavigation } from '@react-navigation/native';
import type { Tour } from '@spokeway/core/api/generated';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { TOP_BAR_HEIGHT } from '../common/FloatingTopBar';
import { IconButton } from '../common/IconButton';
import { Skeleton } from '../common/Skeleton';
import { TourMap } from './TourMap';
import { TourSections } from './TourSections';

const MAP_HEIGHT_SHARE = 0.42;
const SHEET_OVERLAP = RADII.xl;

interface TourDetailBodyProps {
  /** Undefined shows the skeleton. */
  tour: Tour | undefined;
  /** Reports whether the map has scrolled out from under the top bar. */
  onMapHiddenChange(isMapHidden: boolean): void;
}

/** The map preview, and the sheet of details that scrolls with it. */
export function TourDetailBody({ tour, onMapHiddenChange }: TourDetailBodyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const mapRef = useRef<MapViewHandle>(null);
  const highlightDistance = useRouteHighlight(mapRef, tour?.geometry.coordinates);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_SHARE) + SHEET_OVERLAP;
  const { top } = useSafeAreaInsets();
  const insets = useMemo(
    () => ({ top: top + MIN_TOUCH_SIZE - SPACING.sm, right: 0, bottom: SHEET_OVERLAP, left: 0 }),
    [top],
  );
  const hiddenOffset = mapHeight - SHEET_OVERLAP - top - TOP_BAR_HEIGHT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => onMapHiddenChange(event.nativeEvent.contentOffset.y > hiddenOffset)}
    >
      <View style={{ height: mapHeight }}>
        {tour ? (
          <>
            <TourMap ref={mapRef} route={tour} insets={insets} isInteractive={false} />
            <IconButton
              variant="floating"
              icon="arrow-expand"
              label={t('tours.detail.expandMap')}
              onPress={() => navigation.navigate('TourMap', { tourId: tour.id })}
              style={styles.expandButton}
            />
          </>
        ) : (
          <Skeleton height="100%" borderRadius={0} />
        )}
      </View>
      <View style={styles.sheet}>
        {tour ? <TourSections tour={tour} onScrub={highlightDistance} /> : <SectionsSkeleton />}
      </View>
    </ScrollView>
  );
}

function SectionsSkeleton() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="70%" height={26} />
      <Skeleton height={44} />
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={84} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    expandButton: { bottom: SHEET_OVERLAP + SPACING.xxl, position: 'absolute', right: SPACING.lg },
    sheet: {
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      gap: SPACING.lg + SPACING.xs,
      marginTop: -SHEET_OVERLAP,
      padding: SPACING.lg,
    },
    skeleton: { gap: SPACING.md },
  });
