import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RidePlan } from './ridePlan';

interface RidePlanState {
  plan: RidePlan | null;
  /** The plan that replaces an unfinished ride once the rider confirms it. */
  replacement: RidePlan | null;
}

export const PERSISTED_RIDE_PLAN_KEYS: (keyof RidePlanState)[] = ['plan'];

const initialState: RidePlanState = { plan: null, replacement: null };

/** Separate from the ride's progress, so that the route is written to storage once per ride. */
export const ridePlanSlice = createSlice({
  name: 'ridePlan',
  initialState,
  reducers: {
    startRide(_state, { payload: plan }: PayloadAction<RidePlan>) {
      // A tour has many more fields, which need not be stored.
      const { geometry, maneuvers, nodes, sections, waypoints } = plan.route;
      return {
        plan: { ...plan, route: { geometry, maneuvers, nodes, sections, waypoints } },
        replacement: null,
      };
    },
    setReplacementPlan(state, action: PayloadAction<RidePlan | null>) {
      state.replacement = action.payload;
    },
    discardRide: () => initialState,
  },
});

export const { startRide, setReplacementPlan, discardRide } = ridePlanSlice.actions;
