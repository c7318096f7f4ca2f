import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserSettings } from '../../api/generated/types.gen';
import type { Stored } from '../../domain/records';
import { DEFAULT_SETTINGS } from '../../domain/settings';

const initialState: Stored<UserSettings> = { ...DEFAULT_SETTINGS, syncStatus: 'synced' };

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    /** Stores the settings as given. A local edit goes through `saveSettings` instead. */
    settingsStored: (_state, action: PayloadAction<Stored<UserSettings>>) => action.payload,
  },
  selectors: {
    selectSettings: (state) => state,
    selectActiveBookId: (state) => state.activeBookId,
    selectDailyNewGoal: (state) => state.dailyNewGoal,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsStored } = settingsSlice.actions;
export const { selectSettings, selectActiveBookId, selectDailyNewGoal } = settingsSlice.selectors;
