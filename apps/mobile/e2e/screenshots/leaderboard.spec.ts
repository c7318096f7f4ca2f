import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ScreenshotDevice } from '../../dev/browser/screenshotDevice';
import type { SyncPush } from '../../src/api/generated/types.gen';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { NOW_MS, test } from '../support/screenshotTest';

const OWN_EMAIL = 'premium@kotoha.test';
const LONG_NICKNAME = '今年七月一定要把日语一级考过的小林同学呀';
const NICKNAMES = [
  '抹茶拿铁',
  'Haruka',
  LONG_NICKNAME,
  '早起背单词',
  '',
  '阿澈',
  LONG_NICKNAME,
  '',
];

function buildRecords(nickname: string, score: number): SyncPush {
  const updatedAt = new Date(NOW_MS).toISOString();
  return {
    challengeScores: [{ id: randomUUID(), score, at: updatedAt, updatedAt }],
    settings: { ...DEFAULT_SETTINGS, nickname, updatedAt },
  };
}

/** The other users score 68, 67, 66 and so on. */
function buildRanking(otherUserCount: number, ownScore?: number): [string, SyncPush][] {
  const otherUsers = Array.from({ length: otherUserCount }, (_, index): [string, SyncPush] => [
    `user-${index}@kotoha.test`,
    buildRecords(NICKNAMES[index] ?? '', 68 - index),
  ]);
  return ownScore === undefined
    ? otherUsers
    : [...otherUsers, [OWN_EMAIL, buildRecords('小叶', ownScore)]];
}

function pushRanking({ server }: ScreenshotDevice, ranking: [string, SyncPush][]): void {
  ranking.forEach(([email, records]) => server.pushRecords(email, records));
}

async function openLeaderboard(page: Page): Promise<void> {
  await page.getByRole('tab', { name: '练习' }).click();
  await page.getByRole('button', { name: '挑战排行榜' }).click();
}

for (const [name, ranking] of Object.entries({
  leaderboard: buildRanking(55, 64),
  'leaderboard-first': buildRanking(1, 70),
  'leaderboard-unranked': buildRanking(5),
})) {
  test(name, async ({ page, openApp, captureScreen }) => {
    const app = await openApp({ account: 'premium' });
    await app.evaluate(pushRanking, ranking);
    await openLeaderboard(page);
    await captureScreen(name);
  });
}

test('offline', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'premium' });
  await app.evaluate(pushRanking, buildRanking(55, 12));
  await openLeaderboard(page);
  await page.getByText('抹茶拿铁').waitFor();
  await app.evaluate(({ services }) => services.network.setOnline(false));
  await captureScreen('leaderboard-stale');
  await page.getByRole('tab', { name: '总榜' }).click();
  await captureScreen('leaderboard-offline');
});

test('without a ranking', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'premium' });
  await openLeaderboard(page);
  await captureScreen('leaderboard-empty');
  await app.evaluate(({ server }) => server.setFaults({ errorStatus: 500 }));
  await page.getByRole('tab', { name: '总榜' }).click();
  await page.getByText('排行榜加载失败').waitFor();
  await captureScreen('leaderboard-error');
  await app.evaluate(({ server }) =>
    server.setFaults({ latencyMs: 60_000, pathPattern: /leaderboard/ }),
  );
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('leaderboard-loading');
  await app.evaluate(
    ({ server }, email) => server.grantPremium(email, '2027-01-01T00:00:00.000Z'),
    OWN_EMAIL,
  );
  await captureScreen('leaderboard-locked');
});
