import type { FeedSight } from '@spokeway/core/api/generated';
import { FONT_SIZES, SPACING } from '@spokeway/core/design/dimensions';
import { getPlaceName, getSightLine } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PlacePicture } from './PlacePicture';
import { useOpenPlace } from './useOpenPlace';

interface PlaceCardProps {
  place: FeedSight;
  /** The card is 152 wide unless this sets another width. */
  style?: StyleProp<ViewStyle>;
}

/** An upright card for a row that scrolls sideways. Opens Place Detail. */
export function PlaceCard({ place, style }: PlaceCardProps) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();

  return (
    <Card onPress={() => openPlace(place)} style={[styles.card, style]}>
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
  picture: { height: 88 },
  texts: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  name: { fontSize: FONT_SIZES.label, lineHeight: 20 },
});
