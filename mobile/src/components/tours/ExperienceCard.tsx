import type { Experience } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { MAX_RATING } from '@spokeway/core/tours/rating';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface ExperienceCardProps {
  experience: Experience;
  onOpenMenu(experience: Experience): void;
}

export function ExperienceCard({ experience, onOpenMenu }: ExperienceCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { authorName, isOwn, rating, text, createdAt } = experience;
  const nameLimit = useLineLimit(1);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={nameLimit}>
            {isOwn ? t('tours.experiences.you') : authorName}
          </Text>
          <View style={[styles.row, styles.details]}>
            <Stars rating={rating} />
            <Text variant="label" color="textSecondary">
              {formatDate(createdAt)}
            </Text>
          </View>
        </View>
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('tours.experiences.more', { name: authorName })}
          onPress={() => onOpenMenu(experience)}
        />
      </View>
      {text !== '' && <Text style={styles.text}>{text}</Text>}
    </Card>
  );
}

function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('tours.ratingLabel', { rating })} style={styles.row}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon
          key={index}
          name={index < rating ? 'star' : 'star-outline'}
          size={16}
          color="rating"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  heading: { flex: 1, gap: 2 },
  details: { columnGap: SPACING.sm, flexWrap: 'wrap' },
  text: { paddingRight: SPACING.lg },
});
