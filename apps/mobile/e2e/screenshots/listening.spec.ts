import type { Page } from '@playwright/test';

import { createCard, scheduleCard } from '../../src/domain/scheduler';
import { getGloss } from '../../src/domain/studyWord';
import { toTimestamp } from '../../src/domain/time';
import { getBookWords, NOW_MS, test } from '../support/screenshotTest';

async function openListening(page: Page): Promise<void> {
  await page.getByRole('tab', { name: '练习' }).click();
  await page.getByRole('button', { name: '随身听' }).click();
}

test('player', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ historyDayCount: 5 });
  await openListening(page);
  await captureScreen('listening-playing');
  await page.getByRole('button', { name: '播放列表' }).click();
  await captureScreen('listening-playlist');
  await page.getByRole('button', { name: '收起播放列表' }).click();
  await page.getByRole('button', { name: '暂停' }).click();
  await page.getByRole('button', { name: '列表循环' }).click();
  await captureScreen('listening-paused');
  await app.evaluate(({ services }) => {
    services.audioPlayer.playbackError = new Error('player setup failed');
  });
  await page.getByRole('button', { name: '播放', exact: true }).click();
  await captureScreen('listening-failure');
  await page.getByRole('button', { name: '间隔' }).click();
  await captureScreen('listening-gap');
});

test('longest grammar point', async ({ page, openApp, captureScreen }) => {
  const cards = [...getBookWords('grammar-elementary')]
    .sort(
      (first, second) =>
        (second.kana + getGloss(second)).length - (first.kana + getGloss(first)).length,
    )
    .slice(0, 4)
    .map((word, index) =>
      scheduleCard(createCard(word, toTimestamp(NOW_MS)), 'know', NOW_MS + index),
    );
  await openApp({ settings: { activeBookId: 'grammar-elementary' }, records: { cards } });
  await openListening(page);
  await page.getByRole('button', { name: '暂停' }).click();
  await captureScreen('listening-grammar');
});

test('summary', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 5 });
  await openListening(page);
  await page.getByRole('button', { name: '上一个' }).click();
  await page.getByRole('button', { name: '再听一遍' }).waitFor();
  await captureScreen('listening-summary');
});

test('missing voices', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    historyDayCount: 5,
    setUp: ({ services }) => {
      services.speech.setVoiceStatus('ja-JP', 'missingVoice');
      services.speech.setVoiceStatus('zh-CN', 'missingVoice');
    },
  });
  await openListening(page);
  await captureScreen('listening-missing-japanese-voice');
  await app.evaluate(({ services }) => services.speech.setVoiceStatus('ja-JP', 'available'));
  await app.advanceClock(0);
  await captureScreen('listening-missing-chinese-voice');
});
