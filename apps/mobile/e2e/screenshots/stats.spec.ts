import { expect, type Page } from '@playwright/test';

import { test } from '../support/screenshotTest';

const settings = { activeBookId: 'jlpt-n5' };

async function scrollToSection(page: Page, title: string) {
  await page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '12px';
    heading.scrollIntoView();
  });
}

function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('without records', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressTab(page, '统计');
  await captureScreen('stats-empty');
  await scrollToSection(page, '未来 7 天复习');
  await captureScreen('stats-empty-cards');
});

test('after one day', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings, historyDayCount: 1 });
  await pressTab(page, '统计');
  await captureScreen('stats-one-day');
  await scrollToSection(page, '学习日历');
  await captureScreen('stats-one-day-calendar');
});

test('after a month', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings, historyDayCount: 30 });
  await pressTab(page, '统计');
  await captureScreen('stats-week');
  await page.getByRole('group', { name: '1 月 21 日，学习' }).click();
  await captureScreen('stats-week-selected');
  await pressTab(page, '日');
  await captureScreen('stats-day');
  await scrollToSection(page, '未来 7 天复习');
  await captureScreen('stats-cards');
});

test('after three years', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings, historyDayCount: 1096 });
  await pressTab(page, '统计');
  for (let weekCount = 0; weekCount < 4; weekCount += 1) {
    await page.getByRole('button', { name: '上一周' }).click();
  }
  await captureScreen('stats-three-years-week');

  await pressTab(page, '月');
  await page
    .getByRole('group', { name: '12 月 3 日，学习' })
    .dragTo(page.getByRole('group', { name: '12 月 18 日，学习' }), { steps: 5 });
  await expect(page.getByText('12 月 18 日 · 学习')).toBeVisible();
  await captureScreen('stats-three-years-month');

  await page.getByRole('button', { name: '日，已学习' }).nth(10).click();
  await scrollToSection(page, '学习日历');
  await captureScreen('stats-three-years-calendar');
  await scrollToSection(page, '未来 7 天复习');
  await captureScreen('stats-three-years-cards');
});
