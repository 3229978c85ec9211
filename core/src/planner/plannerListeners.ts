import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { type ApiError, NETWORK_ERROR_CODE } from '../api/apiError';
import { api } from '../api/generated';
import type { AppDispatch, RootState } from '../store/createStore';
import { getRouteRequest } from './plan';
import {
  selectPlan,
  selectRequestKey,
  selectRouteFailure,
  selectRouteStatus,
} from './plannerSelectors';
import {
  labelWaypoint,
  receiveRoute,
  receiveRouteFailure,
  retryRoute,
  type RouteFailure,
} from './plannerSlice';

export const RECOMPUTE_DEBOUNCE_MS = 500;

type StartListening = ReturnType<
  typeof createListenerMiddleware<RootState, AppDispatch>
>['startListening'];

/** The request that the plan is waiting for, or null. */
function selectPendingKey(state: RootState): string | null {
  return selectRouteStatus(state) === 'updating' ? selectRequestKey(state) : null;
}

/** A reply without an error has an empty line. */
function toRouteFailure(error: ApiError | undefined): RouteFailure {
  return !error || error.status === 404
    ? { code: 'no_route' }
    : { code: error.code, waypointIndex: error.waypointIndex };
}

function recomputeOnChange(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) => selectPendingKey(state) !== selectPendingKey(previous),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
      // Cancellation makes `delay` and `pause` throw, which discards a stale reply.
      cancelActiveListeners();
      const requestKey = selectPendingKey(getState());
      if (requestKey === null) {
        return;
      }
      await delay(RECOMPUTE_DEBOUNCE_MS);
      const request = getRouteRequest(selectPlan(getState()));
      const options = { subscribe: false, forceRefetch: true };
      const { data, error } = await pause(
        dispatch(api.endpoints.computeRoute.initiate(request, options)),
      );
      if (!error && data && data.geometry.coordinates.length >= 2) {
        dispatch(receiveRoute({ requestKey, route: data }));
      } else {
        dispatch(receiveRouteFailure(toRouteFailure(error as ApiError | undefined)));
      }
    },
  });
}

function retryOnReconnect(startListening: StartListening): void {
  startListening({
    actionCreator: api.internalActions.onOnline,
    effect: (_, { dispatch, getState }) => {
      if (selectRouteFailure(getState())?.code === NETWORK_ERROR_CODE) {
        dispatch(retryRoute());
      }
    },
  });
}

/** A lookup that fails is repeated when the next route arrives. */
function labelMapPoints(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      receiveRoute.match(action) ||
      (!labelWaypoint.match(action) && selectPlan(state) !== selectPlan(previous)),
    effect: async (_, { dispatch, getState }) => {
      const unlabeled = selectPlan(getState()).waypoints.filter(({ label }) => label === null);
      const lookups = unlabeled.map(async ({ key, lat, lon }) => {
        const { data } = await dispatch(
          api.endpoints.reverseGeocode.initiate({ lat, lon }, { subscribe: false }),
        );
        if (data) {
          dispatch(labelWaypoint({ key, label: data.label || data.city }));
        }
      });
      await Promise.all(lookups);
    },
  });
}

export function createPlannerMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  recomputeOnChange(startListening);
  retryOnReconnect(startListening);
  labelMapPoints(startListening);
  return middleware;
}
