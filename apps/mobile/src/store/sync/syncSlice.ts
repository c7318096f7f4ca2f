import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../account/accountSlice';

interface SyncState {
  /** Null makes the next pull start from the account's first record. */
  cursor: number | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** False until this device has pulled every page of its account once. */
  hasCompletedFirstPull: boolean;
  /** Device time. */
  lastSyncedAtMs: number | null;
}

const initialState: SyncState = {
  cursor: null,
  clockOffsetMs: 0,
  hasCompletedFirstPull: false,
  lastSyncedAtMs: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
    pageStored(state, action: PayloadAction<{ cursor: number; hasMore: boolean }>) {
      state.cursor = action.payload.cursor;
      state.hasCompletedFirstPull ||= !action.payload.hasMore;
    },
    cursorCleared(state) {
      state.cursor = null;
    },
    syncSucceeded(state, action: PayloadAction<number>) {
      state.lastSyncedAtMs = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, (state) => {
      state.cursor = null;
    });
  },
  selectors: {
    selectLastSyncedAtMs: (state) => state.lastSyncedAtMs,
  },
});

export const syncReducer = syncSlice.reducer;
export const { clockOffsetMeasured, pageStored, cursorCleared, syncSucceeded } = syncSlice.actions;
export const { selectLastSyncedAtMs } = syncSlice.selectors;
