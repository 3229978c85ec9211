import { useCheckedPlanEdits } from '@spokeway/core/planner/useCheckedPlanEdits';

import { useBanner } from '../../hooks/useBanner';

export function usePlanEdits() {
  return useCheckedPlanEdits(useBanner());
}
