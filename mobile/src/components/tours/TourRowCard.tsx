import { useNavigation } from '@react-navigation/native';
import type { TourCard } from '@spokeway/core/api/generated';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getCourseLine, getFiguresLine, getKindLine } from '@spokeway/core/tours/tourTexts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { AverageRating } from './AverageRating';
import { FavoriteButton } from './FavoriteButton';
import { TourCover } from './TourCover';

const MAX_THUMBNAIL_SIZE = 84;

interface TourRowCardProps {
  tour: TourCard;
  /** For a list of mixed kinds: names the kind in place of "Round trip" or "One way". */
  showsKind?: boolean;
}

/** Opens Tour Detail. `SkeletonList` is its loading form. */
export const TourRowCard = memo(function TourRowCard({ tour, showsKind }: TourRowCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const overlineLimit = useLineLimit(1);
  const titleLimit = useLineLimit(2);

  // The heart is a sibling of the card, because a screen reader skips a button inside a button.
  return (
    <View>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
      >
        <TourCover tour={tour} lineWidth={3.2} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text
            variant="captionStrong"
            color="accent"
            numberOfLines={overlineLimit}
            style={styles.besideHeart}
          >
            {showsKind ? getKindLine(t, tour) : getCourseLine(t, tour)}
          </Text>
          <Text variant="subheading" numberOfLines={titleLimit} style={styles.besideHeart}>
            {tour.title}
          </Text>
          <View style={styles.figures}>
            <Text variant="label" color="textSecondary">
              {getFiguresLine(formatters, tour)}
            </Text>
            <AverageRating rating={tour.rating} />
          </View>
        </View>
      </Card>
      <FavoriteButton tour={tour} style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: 10 },
  // On a narrow phone, the thumbnail shrinks so that the figures fit on one line.
  thumbnail: { aspectRatio: 1, borderRadius: RADII.md, maxWidth: MAX_THUMBNAIL_SIZE, width: '25%' },
  texts: { flex: 1, gap: 2 },
  besideHeart: { marginRight: MIN_TOUCH_SIZE - SPACING.lg },
  figures: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  heart: { position: 'absolute', right: 0, top: 0 },
});
