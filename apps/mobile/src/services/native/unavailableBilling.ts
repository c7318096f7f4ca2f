import { StoreUnavailableError, type Billing } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError('No store is integrated in this build'));
}

export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
