import type { PlanPoint, WaypointRole } from '@spokeway/core/planner/plan';
import { addWaypoint, moveWaypoint } from '@spokeway/core/planner/planEdits';
import type { Rejection } from '@spokeway/core/planner/waypointRules';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';

const PLAN_MODE_REJECTIONS: Rejection[] = ['noNodeNearby', 'placeRequired'];

/** Each edit returns whether it was applied, and explains a rejection in a banner. */
export function usePlanEdits() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showBanner } = useBanner();

  function reportRejection(rejection: Rejection | null, addInDoorMode?: () => void): boolean {
    if (rejection) {
      const action =
        addInDoorMode && PLAN_MODE_REJECTIONS.includes(rejection)
          ? { label: t('planner.addAnyway'), onPress: addInDoorMode }
          : undefined;
      showBanner(t(`planner.rejection.${rejection}`), { tone: 'warning', action });
    }
    return rejection === null;
  }

  return {
    reportRejection,
    addPoint: (point: PlanPoint, role?: WaypointRole): boolean =>
      reportRejection(dispatch(addWaypoint(point, role)), () =>
        reportRejection(dispatch(addWaypoint(point, role, 'door'))),
      ),
    movePoint: (index: number, point: PlanPoint): boolean =>
      reportRejection(dispatch(moveWaypoint(index, point))),
  };
}
