import { useNavigation } from '@react-navigation/native';
import { selectClosures } from '@spokeway/core/closures/closuresSlice';
import { listRideWarnings } from '@spokeway/core/closures/closureWarnings';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { RidePlan } from '@spokeway/core/guidance/ridePlan';
import { startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { useAppStore } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

/** Returns the function that starts guidance along a route and opens the Navigation screen. */
export function useStartRide(): (plan: RidePlan) => void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useAppStore();

  return plan => {
    const closures = selectClosures(store.getState());
    const warnings = listRideWarnings(t, formatters, plan, closures, Date.now());
    store.dispatch(startRide({ ...plan, warnings: [...warnings, ...(plan.warnings ?? [])] }));
    navigation.navigate('Navigation', undefined, { pop: true });
  };
}
