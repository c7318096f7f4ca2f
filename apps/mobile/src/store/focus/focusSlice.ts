import { createSlice } from '@reduxjs/toolkit';

const focusSlice = createSlice({ name: 'focus', initialState: {}, reducers: {} });

export const focusReducer = focusSlice.reducer;
