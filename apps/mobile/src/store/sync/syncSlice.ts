import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({ name: 'sync', initialState: { clockOffsetMs: 0 }, reducers: {} });

export const syncReducer = syncSlice.reducer;
