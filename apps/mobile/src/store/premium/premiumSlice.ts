import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../api/generated/types.gen';
import { isEntitlementActive } from '../../domain/entitlement';
import { isUnresolved, type VerificationStatus } from '../../domain/purchase';
import type { StoreEntitlement } from '../../services/billing';
import { selectUser, signedOut } from '../account/accountSlice';
import { selectNowMs } from '../clock/clockSlice';
import { createSelector } from '../createSelector';

interface StoredReceipt extends StoreEntitlement {
  buyerId: string;
  status: VerificationStatus;
}

interface PremiumState {
  /** The last Entitlement that the server reported; it holds offline until `expiresAt`. */
  entitlement: Entitlement | null;
  /** The latest receipt, until the server has verified it. It stays after a sign-out. */
  storedReceipt: StoredReceipt | null;
}

const initialState: PremiumState = { entitlement: null, storedReceipt: null };

const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    entitlementReceived(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
    receiptQueued(state, action: PayloadAction<Omit<StoredReceipt, 'status'>>) {
      state.storedReceipt = { ...action.payload, status: 'queued' };
    },
    verificationUpdated(
      state,
      action: PayloadAction<{ receipt: string; status: VerificationStatus | 'verified' }>,
    ) {
      const { receipt, status } = action.payload;
      // A purchase can replace the stored receipt while its predecessor is being uploaded.
      if (state.storedReceipt?.receipt === receipt) {
        state.storedReceipt = status === 'verified' ? null : { ...state.storedReceipt, status };
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, (state) => {
      state.entitlement = null;
    });
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    selectStoredReceipt: (state) => state.storedReceipt,
  },
});

export const premiumReducer = premiumSlice.reducer;
export const { entitlementReceived, receiptQueued, verificationUpdated } = premiumSlice.actions;
export const { selectEntitlement } = premiumSlice.selectors;

export const selectIsPremium = createSelector(
  [selectEntitlement, selectNowMs],
  isEntitlementActive,
);

/** The stored receipt, provided that its buyer is signed in. */
export const selectOwnReceipt = createSelector(
  [premiumSlice.selectors.selectStoredReceipt, selectUser],
  (storedReceipt, user) => (storedReceipt?.buyerId === user?.id ? storedReceipt : null),
);

/** `rejected` and `claimed` are reported only until the receipt's `expiresAt`. */
export const selectVerificationStatus = createSelector(
  [selectOwnReceipt, selectNowMs],
  (ownReceipt, nowMs) =>
    ownReceipt && (isUnresolved(ownReceipt.status) || Date.parse(ownReceipt.expiresAt) > nowMs)
      ? ownReceipt.status
      : null,
);
