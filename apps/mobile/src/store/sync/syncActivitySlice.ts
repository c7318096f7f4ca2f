import { createSlice } from '@reduxjs/toolkit';

const syncActivitySlice = createSlice({ name: 'syncActivity', initialState: {}, reducers: {} });

export const syncActivityReducer = syncActivitySlice.reducer;
