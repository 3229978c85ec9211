import { useNavigation } from '@react-navigation/native';
import { selectClosures } from '@spokeway/core/closures/closuresSlice';
import { listRideWarnings } from '@spokeway/core/closures/closureWarnings';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectHasUnfinishedRide } from '@spokeway/core/guidance/guidanceSelectors';
import type { RidePlan } from '@spokeway/core/guidance/ridePlan';
import { setReplacementPlan, startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { useAppStore } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

/**
 * Returns the function that starts guidance along a route and opens the Navigation screen.
 * During an unfinished ride, it opens `ReplaceRideDialog` first.
 */
export function useStartRide(): (plan: RidePlan) => void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useAppStore();

  return plan => {
    const closures = selectClosures(store.getState());
    const warnings = listRideWarnings(t, formatters, plan, closures, Date.now());
    const planWithWarnings = { ...plan, warnings: [...warnings, ...(plan.warnings ?? [])] };
    if (selectHasUnfinishedRide(store.getState())) {
      store.dispatch(setReplacementPlan(planWithWarnings));
    } else {
      store.dispatch(startRide(planWithWarnings));
      navigation.navigate('Navigation', undefined, { pop: true });
    }
  };
}
