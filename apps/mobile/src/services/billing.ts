export interface Plan {
  productId: string;
  title: string;
  /** Formatted by the store in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

/** The store's record of a subscription. It unlocks nothing until the server verifies `receipt`. */
export interface StoreEntitlement {
  productId: string;
  expiresAt: string;
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'success'; entitlement: StoreEntitlement }
  | { outcome: 'cancelled' | 'failed' | 'pending' };

export class StoreUnavailableError extends Error {}

/** Every method rejects with `StoreUnavailableError` when the device has no usable store. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement | null>;
}
