import { api } from '../api/generated';
import { getPositionAt } from '../geometry/line';
import type { AppThunk } from '../store/createStore';
import { advanceGuidance } from './advanceGuidance';
import {
  selectIsRiding,
  selectPlannedTrack,
  selectRide,
  selectRidePlan,
} from './guidanceSelectors';
import { updateRide } from './guidanceSlice';
import type { GuidanceState } from './guidanceState';
import type { LocationFix } from './locationFix';
import { OFF_ROUTE_DISTANCE_M } from './matching';
import { updateNavSession } from './navSession';
import type { Projection } from './projection';
import {
  applyReroute,
  beginReroute,
  failReroute,
  findNextStopover,
  isRerouteDue,
} from './rerouting';
import { discardRide, startRide } from './ridePlanSlice';
import { rotateRoundTrip } from './rotateRoundTrip';
import { headToStart, joinRoute } from './startOptions';
import type { Track } from './track';

/** Applies one transition of the state machine, and requests a reroute if that makes one due. */
function applyTransition(
  transition: (planned: Track, ride: GuidanceState) => GuidanceState,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const planned = selectPlannedTrack(state);
    if (!planned || !selectIsRiding(state)) {
      return;
    }
    const ride = transition(planned, selectRide(state)!);
    const session = updateNavSession(planned, ride, state.guidance.session);
    dispatch(updateRide({ ride, session }));
    if (isRerouteDue(ride)) {
      void dispatch(requestReroute());
    }
  };
}

function requestReroute(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const origin = selectRide(getState())?.fix;
    if (!origin) {
      return;
    }
    dispatch(applyTransition((planned, ride) => beginReroute(planned, ride, origin)));
    const attempt = selectRide(getState())!.reroute!;
    const rejoinPosition = getPositionAt(selectPlannedTrack(getState())!.line, attempt.rejoinM);
    const routeRequest = {
      waypoints: [{ lat: origin.lat, lon: origin.lon }, rejoinPosition],
      planMode: 'door' as const,
      routingMode: selectRidePlan(getState())?.routingMode ?? 'convenient',
    };
    const { data: route } = await dispatch(
      api.endpoints.computeRoute.initiate(routeRequest, { subscribe: false, forceRefetch: true }),
    );
    // The rider may have returned to the route, or ended the ride, in the meantime.
    if (selectRide(getState())?.reroute === attempt) {
      dispatch(
        applyTransition((planned, ride) =>
          route ? applyReroute(planned, ride, route) : failReroute(planned, ride),
        ),
      );
    }
  };
}

export function processFix(fix: LocationFix): AppThunk {
  return applyTransition((planned, ride) => advanceGuidance(planned, ride, fix));
}

export function guideToStart(): AppThunk {
  return applyTransition((_planned, ride) => headToStart(ride));
}

export function joinRouteAt(joinPoint: Projection): AppThunk {
  return applyTransition((_planned, ride) => joinRoute(ride, joinPoint));
}

/** Replaces the ride with the whole round trip from `joinPoint`, and leads the rider there. */
export function startRoundTripAt(joinPoint: Projection): AppThunk {
  return (dispatch, getState) => {
    const plan = selectRidePlan(getState());
    const fix = selectRide(getState())?.fix;
    if (!plan || !fix) {
      return;
    }
    dispatch(startRide(rotateRoundTrip(plan, joinPoint.distM)));
    dispatch(processFix(fix));
    if (joinPoint.offsetM > OFF_ROUTE_DISTANCE_M) {
      dispatch(guideToStart());
    }
  };
}

/** Makes a failed reroute due again, for when the connection has returned. */
export function retryReroute(): AppThunk {
  return applyTransition((_planned, ride) =>
    ride.reroute?.status === 'failed' ? { ...ride, reroute: null } : ride,
  );
}

/** Resolves to whether a new route was found. If not, the line still leads past the stopover. */
export function skipNextStopover(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(
      applyTransition((planned, ride) => ({
        ...ride,
        skippedUntilM: findNextStopover(planned, ride)?.distM ?? ride.skippedUntilM,
      })),
    );
    await dispatch(requestReroute());
    return selectRide(getState())?.reroute?.status !== 'failed';
  };
}

export function discardFinishedRide(): AppThunk {
  return (dispatch, getState) => {
    if (selectRide(getState())?.status === 'finished') {
      dispatch(discardRide());
    }
  };
}
