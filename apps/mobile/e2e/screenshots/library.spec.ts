import type { Page } from '@playwright/test';

import { test } from '../support/screenshotTest';

async function openN5Book(page: Page): Promise<void> {
  await page.getByRole('tab', { name: '词库' }).click();
  await page.getByRole('button', { name: /JLPT N5 .*词 · 已学/ }).click();
}

test('Library and Book Detail', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 12 });
  await page.getByRole('tab', { name: '词库' }).click();
  await captureScreen('library');
  await page.getByRole('tab', { name: 'J.TEST' }).click();
  await captureScreen('library-premium');
  await page.getByRole('tab', { name: 'JLPT' }).click();
  await openN5Book(page);
  await captureScreen('book');
  await page.getByRole('button', { name: '简介与来源' }).click();
  await captureScreen('book-info');
});

test('textbook', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 12 });
  await page.getByRole('tab', { name: '词库' }).click();
  await page.getByRole('tab', { name: '教材' }).click();
  await captureScreen('library-textbooks');
  await page.getByRole('button', { name: '同步词汇' }).first().click();
  await captureScreen('book-lessons');
  await page.getByRole('button', { name: '跳过已会的词' }).click();
  await page.getByRole('button', { name: '增加起始课' }).click();
  await page.getByRole('switch').click();
  await captureScreen('book-known-words');
});

test('exam plan', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openN5Book(page);
  await page.getByRole('button', { name: '考试计划' }).click();
  await page.getByRole('button', { name: 'JLPT，7 月' }).click();
  await captureScreen('book-exam-plan');
});

test('Library while loading', async ({ page, openApp, captureScreen }) => {
  await openApp({ setUp: ({ server }) => server.setFaults({ latencyMs: 60_000 }) });
  await page.getByRole('tab', { name: '词库' }).click();
  await captureScreen('library-loading');
});

test('Library offline', async ({ page, openApp, captureScreen }) => {
  await openApp({ setUp: ({ services }) => services.network.setOnline(false) });
  await page.getByRole('tab', { name: '词库' }).click();
  await captureScreen('library-offline');
});

test('book download', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    setUp: ({ server }) => server.setFaults({ errorStatus: 500, pathPattern: /words/ }),
  });
  await openN5Book(page);
  await captureScreen('book-error');
  await app.evaluate(({ server }) => server.setFaults({ latencyMs: 60_000 }));
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('book-downloading');
});
