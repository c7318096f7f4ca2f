import { expect, type Page } from '@playwright/test';

import { pressDevControls } from '../support/devPanel';
import { setServerReachable, test } from '../support/journeyTest';

/** Starts a section of 4 minutes, and answers its second question correctly. */
async function startPaper(page: Page): Promise<void> {
  await pressDevControls(page, 'premium');
  for (const name of ['JLPT 试卷', 'N4 模拟卷（一）', '开始作答', '下一题']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('radio', { name: '準備' }).click();
}

test('acceptance 11: a paper resumes after a kill with its answers and remaining time', async ({
  page,
}) => {
  const startedAtMs = Date.now();
  await page.clock.setFixedTime(startedAtMs);
  await page.reload();
  await startPaper(page);

  await page.goto('about:blank');
  await page.clock.setFixedTime(startedAtMs + 90_000);
  await page.goto('/');

  await expect(page.getByRole('radio', { name: '準備' })).toBeChecked();
  await expect(page.getByRole('timer')).toHaveText('02:30');
});

test('an opened paper is finished and scored while the server is unreachable', async ({ page }) => {
  await startPaper(page);
  await setServerReachable(page, false);
  await page.reload();

  for (const name of [
    '答题卡',
    '结束本科目',
    '确认结束',
    '开始下一科目',
    '答题卡',
    '交卷',
    '确认交卷',
  ]) {
    // The pause between sections ignores a tap that follows another at once.
    await page.getByRole('button', { name }).click({ delay: 300 });
  }

  await expect(page.getByRole('group', { name: '文字・词汇 1 / 3' })).toBeVisible();
});
