import { useNavigation } from '@react-navigation/native';
import type { Place } from '@spokeway/core/api/generated';
import { isStop } from '@spokeway/core/departures/useStop';
import { SPACING } from '@spokeway/core/design/dimensions';
import { formatOpeningNotes } from '@spokeway/core/places/openingNotes';
import { getPlaceLine, getPlaceName } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

/** The name, description and opening notes of a place, and a stop's link to its departures. */
export function PlaceSummary({ place }: { place: Place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { description, imageUrl, imageCredit, openingNotes } = place;

  return (
    <>
      {!!imageUrl && !!imageCredit && (
        <Text variant="caption" color="textSecondary" style={styles.credit}>
          {t('tours.photoCredit', { credit: imageCredit })}
        </Text>
      )}
      <View>
        <Text variant="captionStrong" color="accent">
          {getPlaceLine(t, place, place.city)}
        </Text>
        <Text variant="title" role="heading">
          {getPlaceName(t, place)}
        </Text>
      </View>
      {!!description && <Text selectable>{description}</Text>}
      {!!openingNotes && (
        <Card>
          <ListRow
            icon="clock-outline"
            title={t('places.openingNotes')}
            subtitle={formatOpeningNotes(t, openingNotes)}
          />
        </Card>
      )}
      {isStop(place) && (
        <Card>
          <ListRow
            icon="timetable"
            title={t('departures.title')}
            subtitle={t('departures.showDepartures')}
            onPress={() => navigation.navigate('Departures', { stop: place })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { marginVertical: -SPACING.sm, textAlign: 'right' },
});
