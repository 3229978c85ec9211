import type { Place } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getPlaceLine, getPlaceName } from '@spokeway/core/places/placeTexts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PlacePicture } from './PlacePicture';
import { useOpenPlace } from './useOpenPlace';

const THUMBNAIL_SIZE = 68;

interface PlaceRowCardProps {
  place: Place & { distanceM?: number | null };
}

/** A card of a vertical list. Opens the place. */
export const PlaceRowCard = memo(function PlaceRowCard({ place }: PlaceRowCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const openPlace = useOpenPlace();
  const detailLimit = useLineLimit(1);
  const nameLimit = useLineLimit(2);
  const { distanceM = null } = place;
  const placeLine = getPlaceLine(t, place, place.city);

  return (
    <Card onPress={() => openPlace(place)} style={styles.card}>
      <PlacePicture place={place} iconSize={32} style={styles.thumbnail} />
      <View testID="place" style={styles.texts}>
        {!!placeLine && (
          <Text variant="captionStrong" color="accent" numberOfLines={detailLimit}>
            {placeLine}
          </Text>
        )}
        <Text variant="subheading" numberOfLines={nameLimit}>
          {getPlaceName(t, place)}
        </Text>
        {distanceM !== null && (
          <Text variant="label" color="textSecondary">
            {t('places.fromYou', { distance: formatDistance(distanceM) })}
          </Text>
        )}
        {distanceM === null && !!place.description && (
          <Text variant="label" color="textSecondary" numberOfLines={detailLimit}>
            {place.description}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: 10 },
  thumbnail: { borderRadius: RADII.md, height: THUMBNAIL_SIZE, width: THUMBNAIL_SIZE },
  texts: { flex: 1, gap: 2 },
});
