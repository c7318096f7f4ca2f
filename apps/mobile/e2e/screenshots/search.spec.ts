import { test } from '../support/screenshotTest';

test('search and word detail', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 30 });
  await page.getByRole('button', { name: '搜索' }).click();
  await captureScreen('search-initial');
  await page.getByLabel('搜索单词').fill('没有这个词');
  await captureScreen('search-no-result');
  await page.getByLabel('搜索单词').fill('kan');
  await captureScreen('search-results');
  await page.getByLabel('搜索单词').fill('图书馆');
  await page.getByRole('button', { name: '図書館' }).click();
  await captureScreen('word-detail');
  await page.getByRole('button', { name: '返回' }).click();
  await page.getByLabel('搜索单词').fill('atarashii');
  await page.getByRole('button', { name: '新しい' }).click();
  await captureScreen('word-detail-pitch-accent');
});

test('search without a book', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('button', { name: '搜索' }).click();
  await captureScreen('search-no-book');
});
