import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { Formatters } from '../format/createFormatters';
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

/** The source tour's title, or one made of the distance. */
export function getDraftTitle(t: TFunction, formatters: Formatters, draft: TourDraft): string {
  // Waypoint labels would put a home address into a title that may be published.
  const defaultTitle = t(`tours.save.default${draft.request.roundTrip ? 'RoundTrip' : 'OneWay'}`, {
    distance: formatters.formatDistance(draft.route.distanceM).replace(/\s/g, ' '),
  });
  return draft.source?.title ?? defaultTitle;
}
