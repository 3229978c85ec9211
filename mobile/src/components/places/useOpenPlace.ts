import { useNavigation } from '@react-navigation/native';
import type { Place } from '@spokeway/core/api/generated';

/** Returns the function that opens the Departure Monitor for a stop, and else Place Detail. */
export function useOpenPlace(): (place: Pick<Place, 'id' | 'stopId'>) => void {
  const navigation = useNavigation();
  return ({ id, stopId }) =>
    stopId === null
      ? navigation.navigate('PlaceDetail', { placeId: id })
      : navigation.navigate('Departures', { stopId });
}
