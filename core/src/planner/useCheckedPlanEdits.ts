import { useTranslation } from 'react-i18next';

import type { Banners } from '../hooks/banner';
import { useAppDispatch } from '../store/hooks';
import type { PlanPoint, WaypointRole } from './plan';
import { addWaypoint, moveWaypoint } from './planEdits';
import type { Rejection } from './waypointRules';

const PLAN_MODE_REJECTIONS: Rejection[] = ['noNodeNearby', 'placeRequired'];

/** Each edit returns whether it was applied, and explains a rejection in a banner. */
export function useCheckedPlanEdits({ showBanner }: Banners) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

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
    addPoint: (point: PlanPoint, placement?: WaypointRole | number): boolean =>
      reportRejection(dispatch(addWaypoint(point, placement)), () =>
        reportRejection(dispatch(addWaypoint(point, placement, 'door'))),
      ),
    movePoint: (index: number, point: PlanPoint): boolean =>
      reportRejection(dispatch(moveWaypoint(index, point))),
  };
}
