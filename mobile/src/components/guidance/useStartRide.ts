import { useNavigation } from '@react-navigation/native';
import type { RidePlan } from '@spokeway/core/guidance/ridePlan';
import { startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { useAppDispatch } from '@spokeway/core/store/hooks';

/** Returns the function that starts guidance along a route and opens the Navigation screen. */
export function useStartRide(): (plan: RidePlan) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return plan => {
    dispatch(startRide(plan));
    navigation.navigate('Navigation', undefined, { pop: true });
  };
}
