import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDistanceM, type Position } from '../geometry/position';

/** A smaller move is treated as receiver noise, so that it causes no new request. */
const POSITION_TOLERANCE_M = 25;

export type FixResult = { fix: Position } | { failure: 'denied' | 'unavailable' };

interface RiderPositionState {
  position: Position | null;
  failure: 'denied' | 'unavailable' | null;
  isLocating: boolean;
  /** Whether the last request was allowed, so that another one shows no permission prompt. */
  hasPermission: boolean;
}

export const PERSISTED_RIDER_POSITION_KEYS: (keyof RiderPositionState)[] = ['hasPermission'];

const initialState: RiderPositionState = {
  position: null,
  failure: null,
  isLocating: false,
  hasPermission: false,
};

export const riderPositionSlice = createSlice({
  name: 'riderPosition',
  initialState,
  reducers: {
    startLocating(state) {
      state.isLocating = true;
    },
    finishLocating(state, { payload: result }: PayloadAction<FixResult>) {
      if ('failure' in result) {
        const { failure } = result;
        return { position: null, failure, isLocating: false, hasPermission: failure !== 'denied' };
      }
      const { lat, lon } = result.fix;
      const hasMoved =
        !state.position || getDistanceM(state.position, result.fix) > POSITION_TOLERANCE_M;
      const position = hasMoved ? { lat, lon } : state.position;
      return { position, failure: null, isLocating: false, hasPermission: true };
    },
  },
});

export const { startLocating, finishLocating } = riderPositionSlice.actions;
