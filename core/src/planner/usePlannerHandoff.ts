import { useTranslation } from 'react-i18next';

import type { Banners } from '../hooks/banner';
import { useAppStore } from '../store/hooks';
import type { WaypointRole } from './plan';
import { addPlaceWaypoint, type EditableTour, loadTour } from './planEdits';
import { selectPlan } from './plannerSelectors';
import type { NamedPlace } from './planPoints';
import { useCheckedPlanEdits } from './useCheckedPlanEdits';
import { createPlaceCandidate } from './waypointCandidates';

/** Puts a place or a tour into the plan, and calls `openPlanner`. */
export function usePlannerHandoff(banners: Banners, openPlanner: () => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { reportRejection } = useCheckedPlanEdits(banners);

  return {
    openPlaceAs(place: NamedPlace & { subcategory: string }, role: WaypointRole): void {
      const { planMode, waypoints } = selectPlan(store.getState());
      const rejection = store.dispatch(
        addPlaceWaypoint(createPlaceCandidate(t, place).point, role),
      );
      if (reportRejection(rejection) && planMode === 'node' && waypoints.length > 0) {
        banners.showBanner(t('planner.switchMode.changedToDoor'), { tone: 'info' });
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
