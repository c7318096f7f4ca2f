import type { Entitlement } from '../api/generated/types.gen';

export function isEntitlementActive(entitlement: Entitlement | null, nowMs: number): boolean {
  if (entitlement === null || !entitlement.premium) {
    return false;
  }
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > nowMs;
}
