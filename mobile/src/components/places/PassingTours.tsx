import { usePagedList } from '@spokeway/core/api/usePagedList';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { TourRowCard } from '../tours/TourRowCard';

const TOURS_PER_PAGE = 5;

/** A section with its heading. Renders nothing for a place that no tour passes. */
export function PassingTours({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const tours = usePagedList('listTours', { placeId, limit: TOURS_PER_PAGE });
  const loadMore = () => (tours.hasNextPage ? tours.fetchNextPage() : tours.refetch());

  if (!tours.items?.length && !tours.error) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {t('places.passingTours')}
      </Text>
      {tours.items?.map(tour => (
        <TourRowCard key={tour.id} tour={tour} showsKind />
      ))}
      {tours.error ? (
        <Notice
          message={getErrorText(t, tours.error)}
          action={{ label: t('common.retry'), onPress: loadMore }}
        />
      ) : (
        tours.hasNextPage && (
          <Button variant="text" label={t('places.moreTours')} onPress={loadMore} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
