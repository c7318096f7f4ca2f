import moment from 'moment';
import { nanoid } from 'nanoid/non-secure';

import {
  StoreUnavailableError,
  type Billing,
  type Plan,
  type PurchaseResult,
  type StoreEntitlement,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/device';
import type { KeyValueStorage } from '../../src/services/storage';
import { createFakeStorage } from './storage';

export const YEARLY_PRODUCT_ID = 'com.kotoha.app.premium.yearly';

export const FAKE_PLANS: Plan[] = [
  { productId: YEARLY_PRODUCT_ID, title: '年度会员', price: '¥98', period: 'year' },
  { productId: 'com.kotoha.app.premium.monthly', title: '月度会员', price: '¥12', period: 'month' },
];

/** `unavailable` makes every method reject with `StoreUnavailableError`. */
export type BillingOutcome = PurchaseResult['outcome'] | 'unavailable';

export interface FakeBilling extends Billing {
  setOutcome(outcome: BillingOutcome): void;
  /** Approves the purchase that returned `pending`; does nothing if there is none. */
  completePendingPurchase(): void;
}

const ENTITLEMENT_KEY = 'storeEntitlement';

/** `storage` is the store account: two fakes that share it restore the same purchase. */
export function createFakeBilling(
  clock: Clock,
  storage: KeyValueStorage = createFakeStorage(),
): FakeBilling {
  let outcome: BillingOutcome = 'success';
  let pendingPlan: Plan | null = null;

  function getAvailableOutcome(): PurchaseResult['outcome'] {
    if (outcome === 'unavailable') {
      throw new StoreUnavailableError('The fake billing outcome is "unavailable"');
    }
    return outcome;
  }

  function createEntitlement({ productId, period }: Plan): StoreEntitlement {
    const expiresAt = moment(clock.getNowMs()).add(1, period).toISOString();
    const receipt = ['fake-receipt', nanoid(), productId, expiresAt].join('|');
    const entitlement = { productId, expiresAt, receipt };
    storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    pendingPlan = null;
    return entitlement;
  }

  async function getEntitlement(): Promise<StoreEntitlement | null> {
    getAvailableOutcome();
    return JSON.parse(storage.getItem(ENTITLEMENT_KEY) ?? 'null');
  }

  return {
    async getPlans() {
      getAvailableOutcome();
      return FAKE_PLANS;
    },
    async purchase(productId) {
      const purchaseOutcome = getAvailableOutcome();
      const plan = FAKE_PLANS.find((candidate) => candidate.productId === productId);
      if (plan === undefined) {
        return { outcome: 'failed' };
      }
      if (purchaseOutcome === 'success') {
        return { outcome: purchaseOutcome, entitlement: createEntitlement(plan) };
      }
      if (purchaseOutcome === 'pending') {
        pendingPlan = plan;
      }
      return { outcome: purchaseOutcome };
    },
    restore: getEntitlement,
    getEntitlement,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    completePendingPurchase() {
      if (pendingPlan !== null) {
        createEntitlement(pendingPlan);
      }
    },
  };
}
