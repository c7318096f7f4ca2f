import { fetchEntitlement, submitReceipt } from '../../api/billing';
import { toRequestFailure } from '../../api/errors';
import { isSubscriptionNewer, isUnresolved, type VerificationStatus } from '../../domain/purchase';
import type { StoreEntitlement } from '../../services/billing';
import { selectUser } from '../account/accountSlice';
import type { AppThunk } from '../types';
import { readUnresolvedBuyerId, writeUnresolvedBuyerId } from './buyerStorage';
import {
  entitlementReceived,
  receiptQueued,
  selectEntitlement,
  selectOwnReceipt,
  verificationUpdated,
} from './premiumSlice';

/** The errors that another upload of the same receipt would repeat. */
const FINAL_STATUSES_BY_ERROR_CODE: Record<string, VerificationStatus> = {
  receipt_already_claimed: 'claimed',
  invalid_request: 'rejected',
  payload_too_large: 'rejected',
};

/** Stores the receipt, which `startEntitlementUpdates` then uploads. */
export function queueReceipt(storeEntitlement: StoreEntitlement, buyerId: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    writeUnresolvedBuyerId(services, buyerId);
    dispatch(receiptQueued({ ...storeEntitlement, buyerId }));
  };
}

export function retryVerification(): AppThunk {
  return (dispatch, getState) => {
    const ownReceipt = selectOwnReceipt(getState());
    if (ownReceipt !== null) {
      dispatch(receiptQueued(ownReceipt));
    }
  };
}

export function markVerificationDelayed(): AppThunk {
  return (dispatch, getState) => {
    const ownReceipt = selectOwnReceipt(getState());
    if (ownReceipt?.status === 'pending') {
      dispatch(verificationUpdated({ receipt: ownReceipt.receipt, status: 'delayed' }));
    }
  };
}

/** Finds a renewal, an approved pending purchase, or a purchase that a kill interrupted. */
export function queueNewerStoreReceipt(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // An unavailable store is read again on the next foreground.
    const storeEntitlement = await services.billing.getEntitlement().catch(() => null);
    const user = selectUser(getState());
    if (storeEntitlement === null || user === null) {
      return;
    }
    const buyerId = readUnresolvedBuyerId(services) ?? user.id;
    const knownExpiries = [
      selectEntitlement(getState())?.expiresAt,
      selectOwnReceipt(getState())?.expiresAt,
    ];
    if (
      buyerId === user.id &&
      isSubscriptionNewer(storeEntitlement.expiresAt, knownExpiries, services.clock.getNowMs())
    ) {
      dispatch(queueReceipt(storeEntitlement, buyerId));
    }
  };
}

function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(entitlementReceived(await fetchEntitlement(api)));
  };
}

/** Resolves to `verified` only when the Entitlement that `receipt` grants is stored too. */
function uploadReceipt(receipt: string): AppThunk<Promise<VerificationStatus | 'verified'>> {
  return async (dispatch, _getState, { api }) => {
    try {
      const status = await submitReceipt(api, receipt);
      if (status === 'verified') {
        await dispatch(refreshEntitlement());
      }
      return status;
    } catch (error) {
      return FINAL_STATUSES_BY_ERROR_CODE[toRequestFailure(error).code] ?? 'uploadFailed';
    }
  };
}

/**
 * Uploads the unresolved receipt, if there is one, and reads the Entitlement. Rejects when that
 * read fails, and otherwise resolves to whether no receipt is left to upload again.
 */
export function updateEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const ownReceipt = selectOwnReceipt(getState());
    if (ownReceipt === null || !isUnresolved(ownReceipt.status)) {
      await dispatch(refreshEntitlement());
      return true;
    }
    const status = await dispatch(uploadReceipt(ownReceipt.receipt));
    const isResolved = status === 'verified' || !isUnresolved(status);
    if (isResolved && selectOwnReceipt(getState())?.receipt === ownReceipt.receipt) {
      writeUnresolvedBuyerId(services, null);
    }
    dispatch(verificationUpdated({ receipt: ownReceipt.receipt, status }));
    if (status !== 'verified') {
      await dispatch(refreshEntitlement());
    }
    return isResolved;
  };
}
