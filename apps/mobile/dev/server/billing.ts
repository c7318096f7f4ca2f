import { z } from 'zod';

import type { Entitlement, ReceiptResult } from '../../src/api/generated/types.gen';
import { FAKE_PLANS } from '../fakes/billing';
import type { Account } from './accounts';
import { HttpError } from './http';

const zReceiptFields = z.tuple([
  z.literal('fake-receipt'),
  z.string().min(1),
  z.enum(FAKE_PLANS.map((plan) => plan.productId)),
  z.iso.datetime(),
]);

export function getEntitlement({ subscription }: Account, nowMs: number): Entitlement {
  return {
    premium: subscription !== null && Date.parse(subscription.expiresAt) > nowMs,
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt ?? null,
    source: 'store',
  };
}

/** The first submission returns `pending`, because the real server verifies in the background. */
export function submitReceipt(
  account: Account,
  receipt: string,
  allAccounts: Account[],
): ReceiptResult {
  const status = account.receiptStatuses.get(receipt);
  if (status !== undefined) {
    return { status };
  }
  if (allAccounts.some(({ receiptStatuses }) => receiptStatuses.get(receipt) === 'verified')) {
    const detail = 'The purchase belongs to another account.';
    throw new HttpError(409, { code: 'receipt_already_claimed', detail });
  }

  const fields = zReceiptFields.safeParse(receipt.split('|'));
  account.receiptStatuses.set(receipt, fields.success ? 'verified' : 'rejected');
  if (fields.success) {
    const [, , productId, expiresAt] = fields.data;
    if (account.subscription === null || account.subscription.expiresAt < expiresAt) {
      account.subscription = { productId, expiresAt };
    }
  }
  return { status: 'pending' };
}
