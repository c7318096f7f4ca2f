import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toLocalDate } from '../../domain/time';
import { createSelector } from '../createSelector';
import { recordsEdited } from '../records/recordsSlice';

/** The time that selectors use; at most a minute old. Thunks read `services.clock` instead. */
const clockSlice = createSlice({
  name: 'clock',
  initialState: { nowMs: 0 },
  reducers: {
    clockTicked: (_state, action: PayloadAction<number>) => ({ nowMs: action.payload }),
  },
  extraReducers(builder) {
    builder.addCase(recordsEdited, (_state, action) => ({ nowMs: action.payload.nowMs }));
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
  },
});

export const clockReducer = clockSlice.reducer;
export const { clockTicked } = clockSlice.actions;
export const { selectNowMs } = clockSlice.selectors;

export const selectToday = createSelector([selectNowMs], toLocalDate);
