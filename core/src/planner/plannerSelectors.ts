import { createSelector } from '@reduxjs/toolkit';

import type { Route } from '../api/generated';
import { getRequestKey, type Plan } from './plan';
import type { PlannerState, RouteFailure } from './plannerSlice';

interface State {
  planner: PlannerState;
}

export type RouteStatus = 'incomplete' | 'updating' | 'ready' | 'failed';

export const selectPlan = (state: State): Plan => state.planner.plan;

export const selectRequestKey = createSelector(selectPlan, getRequestKey);

export const selectRouteFailure = (state: State): RouteFailure | null => state.planner.failure;

export const selectCanUndo = (state: State): boolean => state.planner.undoStack.length > 0;

/** The route of the plan as it stands. A source tour's stored route precedes a computed one. */
export function selectCurrentRoute(state: State): Route | null {
  const requestKey = selectRequestKey(state);
  const { sourceTour, lastRoute } = state.planner;
  const match = [sourceTour, lastRoute].find(candidate => candidate?.requestKey === requestKey);
  return match?.route ?? null;
}

/** The current route, or the previous one while an update is pending or has failed. */
export function selectDisplayedRoute(state: State): Route | null {
  return selectCurrentRoute(state) ?? state.planner.lastRoute?.route ?? null;
}

export function selectRouteStatus(state: State): RouteStatus {
  if (selectCurrentRoute(state)) {
    return 'ready';
  }
  if (selectRequestKey(state) === null) {
    return 'incomplete';
  }
  return selectRouteFailure(state) ? 'failed' : 'updating';
}
