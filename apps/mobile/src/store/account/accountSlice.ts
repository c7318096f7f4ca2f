import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../api/generated/types.gen';

/** Why a session ended without the learner signing out on this device. */
export type SignOutReason = 'sessionExpired' | 'accountDeleted';

interface AccountState {
  /** The account that the stored records belong to. It stays after a sign-out. */
  owner: User | null;
  /** Identifies one sign-in on this device; null while signed out. */
  sessionId: string | null;
  signOutReason: SignOutReason | null;
  /** Set before `DELETE /account` is sent, because its response can be lost. */
  isDeletionRequested: boolean;
}

const initialState: AccountState = {
  owner: null,
  sessionId: null,
  signOutReason: null,
  isDeletionRequested: false,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: {
      prepare: (user: User) => ({ payload: { owner: user, sessionId: nanoid() } }),
      reducer: (_state, action: PayloadAction<{ owner: User; sessionId: string }>) => ({
        ...initialState,
        ...action.payload,
      }),
    },
    signedOut(state, action: PayloadAction<SignOutReason | undefined>) {
      state.sessionId = null;
      state.signOutReason = action.payload ?? null;
    },
    deletionRequested(state) {
      state.isDeletionRequested = true;
    },
  },
  selectors: {
    selectUser: (state) => (state.sessionId === null ? null : state.owner),
    selectOwner: (state) => state.owner,
    selectSessionId: (state) => state.sessionId,
    selectSignOutReason: (state) => state.signOutReason,
    selectIsAccountSwitch: (state, user: User) =>
      state.owner !== null && state.owner.id !== user.id,
  },
});

export const accountReducer = accountSlice.reducer;
export const { signedIn, signedOut, deletionRequested } = accountSlice.actions;
export const {
  selectUser,
  selectOwner,
  selectSessionId,
  selectSignOutReason,
  selectIsAccountSwitch,
} = accountSlice.selectors;
