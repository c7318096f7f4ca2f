import type { AxiosInstance } from 'axios';

import type { Entitlement, ReceiptStatus } from './generated/types.gen';
import { zEntitlement, zReceiptResult } from './generated/zod.gen';

export async function fetchEntitlement(api: AxiosInstance): Promise<Entitlement> {
  const response = await api.get('/entitlement');
  return zEntitlement.parse(response.data);
}

/** Submitting the same `receipt` again polls its verification. */
export async function submitReceipt(api: AxiosInstance, receipt: string): Promise<ReceiptStatus> {
  const response = await api.post('/billing/receipts', { receipt });
  return zReceiptResult.parse(response.data).status;
}
