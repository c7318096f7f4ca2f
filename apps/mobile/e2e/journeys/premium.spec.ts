import { expect, type Page } from '@playwright/test';

import { completeSignIn, signInByEmail } from '../support/accountSteps';
import { API_URL } from '../support/addresses';
import { test } from '../support/journeyTest';
import { createEmailAddress } from '../support/mail';

/** Covers the upload, the Celery job, the notification and the download of the paper. */
const UNLOCK_TIMEOUT_MS = 90_000;

async function openFirstPaper(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'JLPT 试卷' }).click();
  await page.getByRole('button', { name: 'N5 模拟卷' }).first().click();
}

async function pressBuy(page: Page): Promise<void> {
  await page.getByRole('button', { name: '购买 · ¥98 / 年' }).click();
}

test('acceptance 9: a paper opens the Paywall, and buying opens the paper', async ({ page }) => {
  const email = createEmailAddress();
  await openFirstPaper(page);
  await expect(page.getByRole('heading', { name: '开通言叶会员' })).toBeVisible();

  await pressBuy(page);
  await completeSignIn(page, email);
  await page.getByRole('button', { name: '开始作答' }).click({ timeout: UNLOCK_TIMEOUT_MS });

  await expect(page.getByRole('button', { name: '答题卡' })).toBeVisible();
});

test('a receipt whose upload failed unlocks a second device after a restart of the first', async ({
  page,
  secondPage,
}) => {
  const email = createEmailAddress();
  await signInByEmail(page, email);
  await signInByEmail(secondPage, email);
  await Promise.all([openFirstPaper(page), openFirstPaper(secondPage)]);
  await page.route(`${API_URL}/billing/receipts`, (route) => route.abort());
  await pressBuy(page);
  await expect(page.getByText('已付款，还差一步验证')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(secondPage.getByRole('button', { name: '开始作答' })).toBeEnabled({
    timeout: UNLOCK_TIMEOUT_MS,
  });
});
