import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createGuidanceState, type GuidanceState } from './guidanceState';
import { createNavSession, type NavSession, restoreGuidanceState } from './navSession';
import { discardRide, startRide } from './ridePlanSlice';
import { MIN_RIDING_SPEED_MPS } from './rideRecord';

interface GuidanceSliceState {
  /** Null without a ride, and after a restart until the rider resumes. */
  ride: GuidanceState | null;
  /** Null without an unfinished ride. */
  session: NavSession | null;
  /** Requested anew for each ride. */
  locationPermission: 'unknown' | 'granted' | 'denied';
}

export const PERSISTED_GUIDANCE_KEYS = ['session'];

const initialState: GuidanceSliceState = {
  ride: null,
  session: null,
  locationPermission: 'unknown',
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    updateRide: (state, action: PayloadAction<Pick<GuidanceSliceState, 'ride' | 'session'>>) => ({
      ...state,
      ...action.payload,
    }),
    resumeRide(state) {
      state.ride = state.session && restoreGuidanceState(state.session);
    },
    endRide(state) {
      state.session = null;
      if (state.ride) {
        state.ride.status = 'finished';
      }
    },
    reportSignalLoss({ ride }) {
      if (!ride || ride.isSignalWeak) {
        return;
      }
      ride.isSignalWeak = true;
      // During a break indoors the signal comes and goes, which needs no prompt.
      if ((ride.fix?.speedMps ?? 0) >= MIN_RIDING_SPEED_MPS) {
        ride.prompts = [{ kind: 'signalLost' }];
      }
    },
    setLocationPermission(state, action: PayloadAction<'granted' | 'denied'>) {
      state.locationPermission = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startRide, state => ({
        // A ride that replaces a running one keeps its location watch.
        locationPermission:
          state.ride && state.locationPermission === 'granted'
            ? ('granted' as const)
            : ('unknown' as const),
        ride: createGuidanceState(),
        session: createNavSession(createGuidanceState()),
      }))
      .addCase(discardRide, () => initialState),
});

export const { updateRide, resumeRide, endRide, reportSignalLoss, setLocationPermission } =
  guidanceSlice.actions;
