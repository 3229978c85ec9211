import { useNavigation } from '@react-navigation/native';
import { type PlaceMarker, useGetPlaceQuery } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { getPlaceLine, getPlaceName } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { MapCard, type MapCardFrameProps } from '../planner/MapCard';
import { PlacePicture } from './PlacePicture';
import { PlanWithPlaceButton } from './PlanWithPlaceButton';
import { useOpenPlace } from './useOpenPlace';

/** The card of a place that the rider pressed on the map. */
export function PlaceMapCard({
  marker,
  ...frameProps
}: MapCardFrameProps & { marker: PlaceMarker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const place = useGetPlaceQuery(marker.id).currentData;

  return (
    <MapCard
      title={getPlaceName(t, marker)}
      subtitle={getPlaceLine(t, marker, place?.city)}
      leading={
        <PlacePicture
          place={place ?? { ...marker, imageUrl: null }}
          iconSize={28}
          style={styles.thumbnail}
        />
      }
      {...frameProps}
    >
      <View style={styles.actions}>
        <Button
          label={t(place?.stopId ? 'departures.title' : 'places.details')}
          onPress={() =>
            place ? openPlace(place) : navigation.navigate('PlaceDetail', { placeId: marker.id })
          }
          style={styles.mainAction}
        />
        <PlanWithPlaceButton place={marker} />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADII.md, height: 56, width: 56 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
});
