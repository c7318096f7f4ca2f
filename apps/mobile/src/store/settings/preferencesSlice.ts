import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that belong to this device and do not sync. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  pronouncesAutomatically: boolean;
  recallsBeforeReveal: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  pronouncesAutomatically: true,
  recallsBeforeReveal: true,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectPreferences: (state) => state,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
