import type { FeedSight } from '@spokeway/core/api/generated';
import { FONT_SIZES, SPACING } from '@spokeway/core/design/dimensions';
import { getPlaceName, getSightLine } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../theme/largeText';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PlacePicture } from './PlacePicture';
import { useOpenPlace } from './useOpenPlace';

/** An upright card for a row that scrolls sideways. Opens Place Detail. */
export function PlaceCard({ place }: { place: FeedSight }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={() => openPlace(place)} style={isLargeText ? styles.wideCard : styles.card}>
      <PlacePicture place={place} iconSize={44} style={styles.picture} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {getPlaceName(t, place)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {getSightLine(t, place)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 152 },
  wideCard: { width: 248 },
  picture: { height: 88 },
  texts: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  name: { fontSize: FONT_SIZES.label, lineHeight: 20 },
});
