import type { Services } from '../../services/services';
import { readCachedValue, writeCachedValue } from '../content/contentCache';

const BUYER_ID_KEY = 'unresolvedBuyerId';

/**
 * Returns the id of the user whose purchase the server has yet to assign. It is kept outside the
 * learner's state, which an account switch erases while the store still offers that receipt.
 */
export function readUnresolvedBuyerId({ cacheStorage }: Services): string | null {
  return readCachedValue<string>(cacheStorage, BUYER_ID_KEY);
}

export function writeUnresolvedBuyerId({ cacheStorage }: Services, buyerId: string | null): void {
  writeCachedValue(cacheStorage, BUYER_ID_KEY, buyerId);
}
