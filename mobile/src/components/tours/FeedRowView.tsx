import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { FeedCategory, FeedRow } from '@spokeway/core/tours/feedRows';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TabParamList } from '../../navigation/paramLists';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { PlaceCard } from '../places/PlaceCard';
import { PlaceRowCard } from '../places/PlaceRowCard';
import { FeaturedTourCard } from './FeaturedTourCard';
import { TourRowCard } from './TourRowCard';

const FULL_LISTS: Record<FeedCategory, NavigatorScreenParams<TabParamList>> = {
  sight: { screen: 'Places', params: { category: 'sight' } },
  officialRoute: { screen: 'Tours', params: { kind: 'official' } },
  communityTip: { screen: 'Tours', params: { kind: 'tip' } },
};

export function FeedRowView({ row }: { row: FeedRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (row.type) {
    case 'featuredTour':
      return <FeaturedTourCard tour={row.tour} />;
    case 'tour':
      return <TourRowCard tour={row.tour} showsKind />;
    case 'sight':
      return <PlaceRowCard place={row.sight} />;
    case 'sightCarousel':
      return (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {row.sights.map(sight => (
            <PlaceCard key={sight.id} place={sight} />
          ))}
        </ScrollView>
      );
    case 'heading':
      return (
        <View style={styles.heading}>
          <Text variant="heading" role="heading" style={styles.title}>
            {t(`tours.discover.heading.${row.category}`)}
          </Text>
          <Button
            variant="text"
            label={t('tours.discover.seeAll')}
            onPress={() => navigation.navigate('Tabs', { ...FULL_LISTS[row.category] })}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  carouselContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  heading: { alignItems: 'center', flexDirection: 'row', marginBottom: -SPACING.sm },
  title: { flex: 1 },
});
