import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../api/generated/types.gen';

interface AccountState {
  user: User | null;
}

const initialState: AccountState = { user: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    signedOut(state) {
      state.user = null;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
  },
});

export const accountReducer = accountSlice.reducer;
export const { signedIn, signedOut } = accountSlice.actions;
export const { selectUser } = accountSlice.selectors;
