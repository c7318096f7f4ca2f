import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../account/accountSlice';
import { syncSucceeded } from './syncSlice';

interface SyncActivityState {
  /** Each increase starts a sync. */
  requestCount: number;
  isSyncing: boolean;
  /** The `RequestFailure` code of the last sync; null when it succeeded. */
  failureCode: string | null;
}

const initialState: SyncActivityState = { requestCount: 0, isSyncing: false, failureCode: null };

const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState,
  reducers: {
    syncRequested(state) {
      state.requestCount += 1;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFailed(state, action: PayloadAction<string>) {
      state.isSyncing = false;
      state.failureCode = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(syncSucceeded, signedOut), (state) => {
      state.isSyncing = false;
      state.failureCode = null;
    });
  },
  selectors: {
    selectSyncActivity: (state) => state,
    selectSyncRequestCount: (state) => state.requestCount,
  },
});

export const syncActivityReducer = syncActivitySlice.reducer;
export const { syncRequested, syncStarted, syncFailed } = syncActivitySlice.actions;
export const { selectSyncActivity, selectSyncRequestCount } = syncActivitySlice.selectors;
