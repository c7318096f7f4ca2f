/** `pending`: the server is verifying. `delayed`: it still was when the polling ended. */
const UNRESOLVED_STATUSES = ['queued', 'pending', 'delayed', 'uploadFailed'] as const;

/** The state of a stored receipt. A verified receipt is removed, so it has no status. */
export type VerificationStatus = (typeof UNRESOLVED_STATUSES)[number] | 'rejected' | 'claimed';

/** How a purchase or a restore ended in the store, before any verification. */
export type StoreOutcome =
  | 'receiptQueued'
  | 'alreadyMember'
  | 'approvalPending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'serverUnreachable'
  | 'storeUnavailable';

export type StoreStatus = 'idle' | 'purchasing' | 'restoring' | StoreOutcome;

export type PurchaseStatus =
  | Exclude<StoreStatus | VerificationStatus, 'receiptQueued' | 'queued' | 'pending'>
  | 'verifying'
  | 'succeeded'
  | 'subscriptionExpired';

export function isUnresolved(status: VerificationStatus): boolean {
  return UNRESOLVED_STATUSES.some((unresolvedStatus) => unresolvedStatus === status);
}

/** Combines a screen's last store request with the verification, which outlives the screen. */
export function getPurchaseStatus(
  storeStatus: StoreStatus,
  verificationStatus: VerificationStatus | null,
  isPremium: boolean,
): PurchaseStatus {
  if (storeStatus === 'idle' && isPremium) {
    // The background upload of a renewal needs no attention.
    return 'idle';
  }
  if (verificationStatus === null) {
    const verifiedStatus = isPremium ? 'succeeded' : 'subscriptionExpired';
    return storeStatus === 'receiptQueued' ? verifiedStatus : storeStatus;
  }
  if (verificationStatus === 'queued' || verificationStatus === 'pending') {
    return 'verifying';
  }
  // An unresolved receipt takes precedence, so that the learner is not offered a second purchase.
  if (
    storeStatus === 'idle' ||
    storeStatus === 'receiptQueued' ||
    isUnresolved(verificationStatus)
  ) {
    return verificationStatus;
  }
  return storeStatus;
}

export function isPurchaseInProgress(status: PurchaseStatus): boolean {
  return status === 'purchasing' || status === 'restoring' || status === 'verifying';
}

/** Whether the learner has paid, so that only the server's verification remains. */
export function isAwaitingVerification(status: PurchaseStatus): boolean {
  return status === 'verifying' || status === 'delayed' || status === 'uploadFailed';
}

/** Whether the store's subscription is running and ends after each of `knownExpiries`. */
export function isSubscriptionNewer(
  expiresAt: string,
  knownExpiries: (string | null | undefined)[],
  nowMs: number,
): boolean {
  const knownTimesMs = knownExpiries.map((expiry) => (expiry ? Date.parse(expiry) : 0));
  return Date.parse(expiresAt) > Math.max(nowMs, ...knownTimesMs);
}
