import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store/createStore';
import { getActiveTrack } from './detour';
import { getRideOverview } from './rideOverview';
import { createTrack, removeStopovers } from './track';

export const selectRidePlan = (state: RootState) => state.ridePlan.plan;

export const selectRide = (state: RootState) => state.guidance.ride;

export const selectIsRiding = ({ guidance: { ride } }: RootState) =>
  ride !== null && ride.status !== 'finished';

/** Whether the rider has a position and has begun the ride. */
export const selectIsTracking = ({ guidance: { ride, locationPermission } }: RootState) =>
  Boolean(ride?.fix) && ride?.status !== 'idle' && locationPermission === 'granted';

/** Whether the app was closed during a ride. */
export const selectCanResumeRide = ({ guidance, ridePlan }: RootState) =>
  guidance.ride === null && guidance.session !== null && ridePlan.plan !== null;

export const selectHasUnfinishedRide = (state: RootState) =>
  selectIsRiding(state) || selectCanResumeRide(state);

export const selectPlannedTrack = createSelector(
  [selectRidePlan, (state: RootState) => selectRide(state)?.skippedUntilM ?? 0],
  (plan, skippedUntilM) =>
    plan && removeStopovers(createTrack(plan.route, plan.gaps), skippedUntilM),
);

export function selectActiveTrack(state: RootState) {
  const planned = selectPlannedTrack(state);
  return planned && getActiveTrack(planned, selectRide(state)?.detour ?? null);
}

export const selectRideOverview = createSelector(
  [selectPlannedTrack, selectRide],
  (planned, ride) => planned && ride && getRideOverview(planned, ride),
);
