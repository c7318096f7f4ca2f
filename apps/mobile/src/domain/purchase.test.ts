import { getPurchaseStatus, isSubscriptionNewer } from './purchase';

test.each([
  ['idle', null, false, 'idle'],
  ['idle', 'uploadFailed', false, 'uploadFailed'],
  ['idle', 'uploadFailed', true, 'idle'],
  ['idle', 'claimed', false, 'claimed'],
  ['purchasing', 'rejected', false, 'purchasing'],
  ['cancelled', 'rejected', false, 'cancelled'],
  ['restoreFailed', 'uploadFailed', false, 'uploadFailed'],
  ['receiptQueued', 'queued', false, 'verifying'],
  ['receiptQueued', 'pending', true, 'verifying'],
  ['receiptQueued', null, true, 'succeeded'],
  ['receiptQueued', null, false, 'subscriptionExpired'],
] as const)(
  'store status %s with verification %s and isPremium %s gives %s',
  (storeStatus, verificationStatus, isPremium, expected) => {
    expect(getPurchaseStatus(storeStatus, verificationStatus, isPremium)).toBe(expected);
  },
);

test.each([
  ['2027-02-01T00:00:00.000Z', null, true],
  ['2027-02-01T00:00:00.001Z', '2027-02-01T00:00:00.000Z', true],
  ['2027-02-01T08:00:00+08:00', '2027-02-01T00:00:00.000Z', false],
  ['2027-01-01T00:00:00.000Z', null, false],
])('on 2027-01-01, expiry %s is newer than %s: %s', (expiresAt, knownExpiry, expected) => {
  expect(isSubscriptionNewer(expiresAt, [knownExpiry], Date.parse('2027-01-01'))).toBe(expected);
});
