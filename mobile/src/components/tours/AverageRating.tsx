import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** A star and a figure. Renders nothing for a tour without experiences. */
export function AverageRating({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  if (rating === null) {
    return null;
  }
  const label = t('tours.ratingLabel', { rating: formatRating(rating) });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Icon name="star" size={15} color="rating" />
      <Text variant="label" color="textSecondary">
        {formatRating(rating)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', flexDirection: 'row', gap: 2 } });
