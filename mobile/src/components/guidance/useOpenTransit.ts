import { useNavigation } from '@react-navigation/native';
import { getPositionAt } from '@spokeway/core/geometry/line';
import type { Position } from '@spokeway/core/geometry/position';
import { selectActiveTrack, selectRide } from '@spokeway/core/guidance/guidanceSelectors';
import type { RootState } from '@spokeway/core/store/createStore';
import { useAppStore } from '@spokeway/core/store/hooks';

function selectRidePosition(state: RootState): Position {
  const { fix, progressM } = selectRide(state)!;
  const { lat, lon } = fix ?? getPositionAt(selectActiveTrack(state)!.line, progressM);
  return { lat, lon };
}

/** Returns the function that opens a public transport screen for the rider's position. */
export function useOpenTransit(): (screen: 'Departures' | 'GetHomeByTrain') => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return screen => navigation.navigate(screen, { position: selectRidePosition(store.getState()) });
}
