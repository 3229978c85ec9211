import type { Tour } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getFactsLine, getKindLine } from '@spokeway/core/tours/tourTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../theme/largeText';
import { Text } from '../common/Text';
import { RouteFigures } from '../route/RouteFigures';
import { AverageRating } from './AverageRating';
import { TourDescription } from './TourDescription';

/** A tour's title, author, rating, figures and description. */
export function TourSummary({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const { title, description, rating } = tour;
  const facts = getFactsLine(t, tour);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="captionStrong" color="accent">
          {getKindLine(t, tour)}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <View style={!isLargeText && styles.row}>
          <AverageRating rating={rating} />
          <Text variant="label" color="textSecondary" style={styles.facts}>
            {rating === null || isLargeText ? facts : ` · ${facts}`}
          </Text>
        </View>
      </View>
      <RouteFigures route={tour} />
      {description !== '' && <TourDescription text={description} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  heading: { gap: 2 },
  row: { alignItems: 'flex-start', flexDirection: 'row' },
  facts: { flexShrink: 1 },
});
