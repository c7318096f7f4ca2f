import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { failedWriteCount: 0 },
  reducers: {
    writeFailed(state) {
      state.failedWriteCount += 1;
    },
  },
  selectors: {
    selectFailedWriteCount: (state) => state.failedWriteCount,
  },
});

export const storageStatusReducer = storageStatusSlice.reducer;
export const { writeFailed } = storageStatusSlice.actions;
export const { selectFailedWriteCount } = storageStatusSlice.selectors;
