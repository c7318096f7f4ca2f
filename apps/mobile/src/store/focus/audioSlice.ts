import { createSlice } from '@reduxjs/toolkit';

const audioSlice = createSlice({ name: 'audio', initialState: {}, reducers: {} });

export const audioReducer = audioSlice.reducer;
