import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RidePlan } from './ridePlan';

/** Separate from the ride's progress, so that the route is written to storage once per ride. */
export const ridePlanSlice = createSlice({
  name: 'ridePlan',
  initialState: { plan: null as RidePlan | null },
  reducers: {
    startRide(_state, { payload: plan }: PayloadAction<RidePlan>) {
      // A tour has many more fields, which need not be stored.
      const { geometry, maneuvers, nodes, sections, waypoints } = plan.route;
      return { plan: { ...plan, route: { geometry, maneuvers, nodes, sections, waypoints } } };
    },
    discardRide: () => ({ plan: null }),
  },
});

export const { startRide, discardRide } = ridePlanSlice.actions;
