import { useNavigation } from '@react-navigation/native';
import { usePlannerHandoff } from '@spokeway/core/planner/usePlannerHandoff';

import { useBanner } from '../../hooks/useBanner';

/** Hands a place or a tour to the Planner from any screen, and opens the Planner. */
export function useOpenInPlanner() {
  const navigation = useNavigation();
  return usePlannerHandoff(useBanner(), () =>
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true }),
  );
}
