import { useNavigation } from '@react-navigation/native';
import type { Place } from '@spokeway/core/api/generated';
import { isStop } from '@spokeway/core/departures/useStop';

/** Returns the function that opens the Departure Monitor for a stop, and else Place Detail. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return place =>
    isStop(place)
      ? navigation.navigate('Departures', { stop: place })
      : navigation.navigate('PlaceDetail', { placeId: place.id });
}
