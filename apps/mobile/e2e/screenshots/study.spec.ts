import type { Page } from '@playwright/test';

import { buildCard } from '../../dev/testing/builders';
import { findLongestWord, test } from '../support/screenshotTest';

async function gradeCards(page: Page, labels: string[]): Promise<void> {
  for (const label of labels) {
    // A tap within 200 ms of the reveal does not grade.
    await page.waitForTimeout(300);
    await page.getByRole('button', { name: new RegExp(`^${label}，`) }).click();
  }
}

test('review', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 12 });
  await page.getByRole('button', { name: '开始学习' }).click();
  await page.getByRole('button', { name: '显示答案' }).click();
  await gradeCards(page, ['认识']);
  await captureScreen('study-prompt');
  await page.getByRole('button', { name: '显示答案' }).click();
  await captureScreen('study-answer');
  await page.getByRole('button', { name: '关闭' }).click();
  await captureScreen('study-summary-group');
});

test('new words', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings: { activeBookId: 'jlpt-n5', dailyNewGoal: 5 } });
  await page.getByRole('button', { name: '开始学习' }).click();
  await captureScreen('study-new-word');
  await gradeCards(page, ['认识', '不认识', '认识', '模糊', '认识']);
  await captureScreen('study-summary');
  await page.getByRole('button', { name: '完成' }).click();
  await captureScreen('home-done');
});

test('grammar', async ({ page, openApp, captureScreen }) => {
  await openApp({
    settings: { activeBookId: 'grammar-elementary' },
    setUp: ({ services }) => services.speech.setVoiceStatus('ja-JP', 'missingVoice'),
  });
  await page.getByRole('button', { name: '开始学习' }).click();
  await captureScreen('study-grammar');
  await page.getByRole('button', { name: '朗读单词' }).click();
  await captureScreen('study-missing-voice');
});

for (const field of ['kanji', 'kana', 'meaningZh', 'exampleJa'] as const) {
  test(`longest ${field}`, async ({ page, openApp, captureScreen }) => {
    const word = findLongestWord(field);
    await openApp({
      account: 'premium',
      settings: { activeBookId: word.bookId },
      records: { cards: [buildCard(word)] },
    });
    await page.getByRole('button', { name: '开始学习' }).click();
    await page.getByRole('button', { name: '显示答案' }).click();
    await captureScreen(`study-longest-${field}`);
  });
}
