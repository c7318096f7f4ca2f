import { expect } from '@playwright/test';

import { setServerReachable, test } from '../support/journeyTest';
import { chooseFirstBook, studyNewWords } from '../support/studySteps';

test.describe('after studying 3 words and restarting with the server unreachable', () => {
  test.beforeEach(async ({ page }) => {
    await chooseFirstBook(page);
    await studyNewWords(page, 3);
    await setServerReachable(page, false);
    await page.reload();
  });

  test('Home shows the progress', async ({ page }) => {
    await expect(page.getByText('今天学了 3 个词')).toBeVisible();
  });

  test('study continues from the cached book', async ({ page }) => {
    await studyNewWords(page, 2);
    await page.reload();

    await expect(page.getByText('今天学了 5 个词')).toBeVisible();
  });
});
