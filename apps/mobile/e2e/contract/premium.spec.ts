import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { buildErrorResponse, test } from '../support/contractTest';
import { challengeScore, settings } from './records';

const productId = 'com.kotoha.app.premium.monthly';
const expiresAt = '2999-01-01T00:00:00.000Z';

function createReceipt() {
  return ['fake-receipt', randomUUID(), productId, expiresAt].join('|');
}

async function submitReceipt(api: AxiosInstance, receipt: string) {
  return (await api.post('/billing/receipts', { receipt })).data.status;
}

async function purchasePremium(api: AxiosInstance, receipt = createReceipt()) {
  await expect.poll(() => submitReceipt(api, receipt)).toBe('verified');
}

test('a new account has no entitlement', async ({ account: { api } }) => {
  expect((await api.get('/entitlement')).data).toEqual({
    premium: false,
    productId: null,
    expiresAt: null,
    source: 'store',
  });
});

test('the first submission of a receipt is pending', async ({ account: { api } }) => {
  const response = await api.post('/billing/receipts', { receipt: createReceipt() });

  expect(response).toMatchObject({ status: 202, data: { status: 'pending' } });
});

test('a verified receipt grants its product until its expiry', async ({ account: { api } }) => {
  await purchasePremium(api);

  expect((await api.get('/entitlement')).data).toEqual({
    premium: true,
    productId,
    expiresAt,
    source: 'store',
  });
});

test('a verified receipt notifies the open socket', async ({ account, connectSocket }) => {
  const { events } = await connectSocket(account.accessToken);

  await purchasePremium(account.api);

  await expect.poll(() => events).toEqual(['ready', 'entitlementChanged']);
});

test('a malformed receipt is rejected', async ({ account: { api } }) => {
  await expect.poll(() => submitReceipt(api, 'malformed')).toBe('rejected');
});

test("another account's receipt returns 409", async ({ account, signIn }) => {
  const receipt = createReceipt();
  await purchasePremium(account.api, receipt);
  const { api } = await signIn();

  const response = await api.post('/billing/receipts', { receipt });

  expect(response).toMatchObject(buildErrorResponse(409, 'receipt_already_claimed'));
});

test.describe('a subscriber with a score from an earlier week', () => {
  test.beforeEach(async ({ account: { api } }) => {
    await purchasePremium(api);
    await api.post('/sync/push', { challengeScores: [{ ...challengeScore, score: 150 }] });
  });

  // Django's leaderboard is shared by every test of the run.
  test.afterEach(({ account }) => account.api.delete('/account'));

  test('leads the all-time leaderboard under their nickname', async ({ account: { api } }) => {
    await api.post('/sync/push', { settings });

    const { entries } = (await api.get('/leaderboard?period=all')).data;

    expect(entries[0]).toEqual({ rank: 1, nickname: '小林', score: 150, isCurrentUser: true });
  });

  test('has a default nickname derived from the user id', async ({ account: { api, user } }) => {
    const { currentUserEntry } = (await api.get('/leaderboard?period=all')).data;

    expect(currentUserEntry.nickname).toBe(`学员${user.id.slice(0, 4).toUpperCase()}`);
  });

  test('is absent from the weekly leaderboard', async ({ account: { api } }) => {
    expect((await api.get('/leaderboard')).data.currentUserEntry).toBeNull();
  });
});
