import { createSlice } from '@reduxjs/toolkit';

import { api, type Closure } from '../api/generated';

/** The last known closures, which are stored so that a tour still warns of them offline. */
export const closuresSlice = createSlice({
  name: 'closures',
  initialState: { items: [] as Closure[] },
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(api.endpoints.listClosures.matchFulfilled, (_state, { payload }) => ({
      items: payload.items,
    })),
  selectors: { selectClosures: state => state.items },
});

export const { selectClosures } = closuresSlice.selectors;
