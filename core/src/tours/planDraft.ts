import { createSelector } from '@reduxjs/toolkit';

import { getRouteRequest } from '../planner/plan';
import { selectCurrentRoute, selectPlan } from '../planner/plannerSelectors';
import type { RootState } from '../store/createStore';
import type { TourDraft } from './saveTour';
import { isTour } from './tourGuards';

/** The Planner's plan, ready to save. Null while it has no current route. */
export const selectPlanDraft = createSelector(
  selectPlan,
  selectCurrentRoute,
  (state: RootState) => state.planner.sourceTour?.route,
  (plan, route, source): TourDraft | null =>
    route && { request: getRouteRequest(plan), route, source: isTour(source) ? source : null },
);
