import { useNavigation } from '@react-navigation/native';
import type { WaypointRole } from '@spokeway/core/planner/plan';
import { addPlaceWaypoint, type EditableTour, loadTour } from '@spokeway/core/planner/planEdits';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import type { NamedPlace } from '@spokeway/core/planner/planPoints';
import { createPlaceCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppStore } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlanEdits } from './usePlanEdits';

/** Hands a place or a tour to the Planner from any screen, and opens the Planner. */
export function useOpenInPlanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { showBanner } = useBanner();
  const { reportRejection } = usePlanEdits();

  function openPlanner() {
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
  }

  return {
    openPlaceAs(place: NamedPlace & { subcategory: string }, role: WaypointRole): void {
      const { planMode, waypoints } = selectPlan(store.getState());
      const rejection = store.dispatch(
        addPlaceWaypoint(createPlaceCandidate(t, place).point, role),
      );
      if (reportRejection(rejection) && planMode === 'node' && waypoints.length > 0) {
        showBanner(t('planner.switchMode.changedToDoor'), { tone: 'info' });
      }
      openPlanner();
    },
    /** Undo brings the previous plan back. */
    openTour(tour: EditableTour): void {
      store.dispatch(loadTour(tour));
      openPlanner();
    },
  };
}
