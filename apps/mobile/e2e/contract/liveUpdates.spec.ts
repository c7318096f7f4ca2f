import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from '../support/contractTest';
import { card, challengeScore } from './records';

test('an invalid token closes the socket with 4401', async ({ connectSocket }) => {
  expect((await connectSocket('invalid')).events).toEqual(['closed 4401']);
});

test("a push notifies the user's other device", async ({ account, connectSocket }) => {
  const { events } = await connectSocket(account.accessToken, 'tablet');

  await account.api.post('/sync/push', { cards: [card], clientId: 'phone' });

  await expect.poll(() => events).toEqual(['ready', 'recordsChanged']);
});

test('deleting the account closes the socket with 4401', async ({ account, connectSocket }) => {
  const { events } = await connectSocket(account.accessToken);

  await account.api.delete('/account');

  await expect.poll(() => events).toEqual(['ready', 'closed 4401']);
});

test('a push does not notify the device that sent it', async ({ account, connectSocket }) => {
  const { events } = await connectSocket(account.accessToken, 'phone');

  await account.api.post('/sync/push', { cards: [card], clientId: 'phone' });
  // Events arrive in order, so a notification would precede this closure.
  await account.api.delete('/account');
  await expect.poll(() => events).toContain('closed 4401');

  expect(events).not.toContain('recordsChanged');
});

test('a new best score notifies a leaderboard subscriber', async ({ account, connectSocket }) => {
  const { events, sendMessage } = await connectSocket(account.accessToken);
  sendMessage({ type: 'subscribeLeaderboard' });

  // A subscription is not acknowledged, so each attempt pushes a higher score.
  let score = 0;
  await expect
    .poll(async () => {
      score += 1;
      const challengeScores = [{ ...challengeScore, id: randomUUID(), score }];
      await account.api.post('/sync/push', { challengeScores });
      return events;
    })
    .toContain('leaderboardChanged');
});
