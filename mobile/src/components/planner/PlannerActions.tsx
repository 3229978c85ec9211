import { selectDisplayedRoute } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';

import { ActionBar } from '../common/ActionBar';
import { DownloadPlanButton } from '../downloads/DownloadPlanButton';
import { NavigatePlanButton } from '../guidance/NavigatePlanButton';
import { SavePlanButton } from '../tours/SavePlanButton';

/** The row pinned beneath the sheet. Renders nothing until the plan has a route. */
export function PlannerActions() {
  const hasRoute = useAppSelector(state => selectDisplayedRoute(state) !== null);

  return hasRoute ? (
    <ActionBar>
      <NavigatePlanButton />
      <SavePlanButton />
      <DownloadPlanButton />
    </ActionBar>
  ) : null;
}
