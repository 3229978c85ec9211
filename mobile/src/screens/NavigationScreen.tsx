import { useNavigation } from '@react-navigation/native';
import { discardFinishedRide } from '@spokeway/core/guidance/guidanceActions';
import { selectIsRiding, selectRide } from '@spokeway/core/guidance/guidanceSelectors';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';

import { ActiveRide } from '../components/guidance/ActiveRide';
import { RideSummary } from '../components/guidance/RideSummary';

/** Shows the ride and then its summary. `useRideRunner` keeps the ride going without it. */
export function NavigationScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRiding = useAppSelector(selectIsRiding);
  const hasStarted = useAppSelector(
    state => (selectRide(state)?.record.startedAtMs ?? null) !== null,
  );

  useEffect(() => () => dispatch(discardFinishedRide()), [dispatch]);
  // A ride that ends before its first position has nothing to summarize.
  useEffect(() => {
    if (!isRiding && !hasStarted) {
      navigation.goBack();
    }
  }, [hasStarted, isRiding, navigation]);

  if (isRiding) {
    return <ActiveRide />;
  }
  return hasStarted ? <RideSummary /> : null;
}
