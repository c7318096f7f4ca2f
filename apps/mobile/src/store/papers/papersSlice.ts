import { createSlice } from '@reduxjs/toolkit';

const papersSlice = createSlice({ name: 'papers', initialState: {}, reducers: {} });

export const papersReducer = papersSlice.reducer;
