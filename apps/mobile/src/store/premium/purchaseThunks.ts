import { fetchEntitlement } from '../../api/billing';
import type { StoreOutcome } from '../../domain/purchase';
import { StoreUnavailableError } from '../../services/billing';
import type { AppThunk } from '../types';
import { readUnresolvedBuyerId, writeUnresolvedBuyerId } from './buyerStorage';
import { queueReceipt } from './entitlementThunks';
import { entitlementReceived } from './premiumSlice';

/** Rejects when the store does. */
export function purchasePlan(productId: string, buyerId: string): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, _getState, { api, services }) => {
    // The account may have subscribed on another device, through a store that this one cannot see.
    const entitlement = await fetchEntitlement(api).catch(() => null);
    if (entitlement === null) {
      return 'serverUnreachable';
    }
    if (entitlement.premium) {
      dispatch(entitlementReceived(entitlement));
      return 'alreadyMember';
    }

    // The app can be killed after the store has charged and before `purchase` resolves.
    const previousBuyerId = readUnresolvedBuyerId(services);
    writeUnresolvedBuyerId(services, buyerId);
    const result = await services.billing.purchase(productId).catch((error: unknown) => {
      // After any other error the store may have charged `buyerId`.
      if (error instanceof StoreUnavailableError) {
        writeUnresolvedBuyerId(services, previousBuyerId);
      }
      throw error;
    });
    switch (result.outcome) {
      case 'success':
        dispatch(queueReceipt(result.entitlement, buyerId));
        return 'receiptQueued';
      case 'pending':
        return 'approvalPending';
      case 'cancelled':
      case 'failed':
        writeUnresolvedBuyerId(services, previousBuyerId);
        return result.outcome === 'cancelled' ? 'cancelled' : 'purchaseFailed';
    }
  };
}

/** Rejects when the store does. */
export function restorePurchase(buyerId: string): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const storeEntitlement = await services.billing.restore();
    if (storeEntitlement === null) {
      return 'nothingToRestore';
    }
    dispatch(queueReceipt(storeEntitlement, buyerId));
    return 'receiptQueued';
  };
}
