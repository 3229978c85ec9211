import { useNavigation } from '@react-navigation/native';
import type { TourCard } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getCourseLine, getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { NodeSequence } from '../route/NodeSequence';
import { AverageRating } from './AverageRating';
import { FavoriteButton } from './FavoriteButton';
import { TourCover } from './TourCover';

const COVER_HEIGHT = 172;

/** The large card of a feed. Opens Tour Detail. */
export const FeaturedTourCard = memo(function FeaturedTourCard({ tour }: { tour: TourCard }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const captionLimit = useLineLimit(1);
  const titleLimit = useLineLimit(2);

  return (
    <View>
      <Card onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}>
        <TourCover tour={tour} lineWidth={2.2} style={styles.cover} />
        <View style={styles.badge}>
          {tour.kind === 'official' && <Icon name="check-decagram" size={14} color="accent" />}
          <Text
            variant="captionStrong"
            color="accent"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(`tours.kind.${tour.kind}`)}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="captionStrong" color="accent" numberOfLines={captionLimit}>
            {getCourseLine(t, tour)}
          </Text>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={titleLimit} style={styles.title}>
              {tour.title}
            </Text>
            <AverageRating rating={tour.rating} />
          </View>
          <Text variant="label" color="textSecondary" style={styles.facts}>
            {getFiguresLine(formatters, tour)}
          </Text>
          <NodeSequence
            nodes={tour.firstNodeNumbers.map(number => ({ number }))}
            totalCount={tour.nodeCount}
            layout="truncated"
          />
          {tour.coverImageCredit && (
            <Text variant="caption" color="textSecondary" numberOfLines={captionLimit}>
              {t('tours.photoCredit', { credit: tour.coverImageCredit })}
            </Text>
          )}
        </View>
      </Card>
      <FavoriteButton tour={tour} variant="floating" style={styles.heart} />
    </View>
  );
});

export function FeaturedTourSkeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={style}>
      <Skeleton height={COVER_HEIGHT} borderRadius={0} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <Skeleton width="60%" height={20} />
        <Skeleton width="85%" height={12} />
        <Skeleton height={28} borderRadius={RADII.pill} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cover: { height: COVER_HEIGHT, paddingLeft: SPACING.xxl, paddingTop: SPACING.xl },
    badge: {
      alignItems: 'center',
      backgroundColor: colors.raised,
      borderRadius: RADII.pill,
      flexDirection: 'row',
      gap: SPACING.xs,
      left: SPACING.md,
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      position: 'absolute',
      top: SPACING.md,
    },
    heart: { position: 'absolute', right: 10, top: 10 },
    texts: { gap: 2, padding: SPACING.lg, paddingTop: SPACING.md },
    titleRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
    title: { flex: 1 },
    facts: { marginBottom: 6 },
    skeletonLines: { gap: SPACING.md },
  });
