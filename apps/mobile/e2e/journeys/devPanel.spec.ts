import { expect } from '@playwright/test';

import { pressDevControls } from '../support/devPanel';
import { setServerReachable, test } from '../support/journeyTest';
import { chooseFirstBook, studyNewWords } from '../support/studySteps';

test('the in-memory server provides the books while Django is unreachable', async ({ page }) => {
  await setServerReachable(page, false);
  await pressDevControls(page, 'In memory');

  await chooseFirstBook(page);

  await expect(page.getByRole('button', { name: '开始学习' })).toBeVisible();
});

test('advancing the clock by 30 minutes makes the new words due', async ({ page }) => {
  await chooseFirstBook(page);
  await studyNewWords(page, 2);

  await pressDevControls(page, '+30 min');

  await expect(page.getByText('2 个待复习')).toBeVisible();
});

test('a loaded history has a streak', async ({ page }) => {
  await pressDevControls(page, '90 days');

  await expect(page.getByText(/连续 \d+ 天/)).toBeVisible();
});
