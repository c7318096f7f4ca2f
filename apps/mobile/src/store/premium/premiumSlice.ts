import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../api/generated/types.gen';
import { isEntitlementActive } from '../../domain/entitlement';
import { signedOut } from '../account/accountSlice';
import { selectNowMs } from '../clock/clockSlice';
import { createSelector } from '../createSelector';

interface PremiumState {
  /** The last Entitlement that the server reported; it holds offline until `expiresAt`. */
  entitlement: Entitlement | null;
}

const initialState: PremiumState = { entitlement: null };

const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    entitlementReceived(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, (state) => {
      state.entitlement = null;
    });
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
  },
});

export const premiumReducer = premiumSlice.reducer;
export const { entitlementReceived } = premiumSlice.actions;
export const { selectEntitlement } = premiumSlice.selectors;

export const selectIsPremium = createSelector(
  [selectEntitlement, selectNowMs],
  isEntitlementActive,
);
