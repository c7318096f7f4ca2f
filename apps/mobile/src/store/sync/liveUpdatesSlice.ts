import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Connects the WebSocket to its consumers, which read again when their revision rises. */
const liveUpdatesSlice = createSlice({
  name: 'liveUpdates',
  initialState: { entitlementRevision: 0, leaderboardRevision: 0, isLeaderboardOpen: false },
  reducers: {
    entitlementChanged(state) {
      state.entitlementRevision += 1;
    },
    leaderboardChanged(state) {
      state.leaderboardRevision += 1;
    },
    leaderboardVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isLeaderboardOpen = action.payload;
    },
  },
  selectors: {
    selectEntitlementRevision: (state) => state.entitlementRevision,
    selectLeaderboardRevision: (state) => state.leaderboardRevision,
    selectIsLeaderboardOpen: (state) => state.isLeaderboardOpen,
  },
});

export const liveUpdatesReducer = liveUpdatesSlice.reducer;
export const { entitlementChanged, leaderboardChanged, leaderboardVisibilityChanged } =
  liveUpdatesSlice.actions;
export const { selectEntitlementRevision, selectLeaderboardRevision, selectIsLeaderboardOpen } =
  liveUpdatesSlice.selectors;
