import { expect } from '@playwright/test';

import { signInByEmail } from '../support/accountSteps';
import { API_URL } from '../support/addresses';
import { test } from '../support/journeyTest';
import { createEmailAddress } from '../support/mail';
import { chooseFirstBook, studyNewWords } from '../support/studySteps';

test('acceptance 10: five cards studied offline appear on a second device', async ({
  page,
  secondPage,
}) => {
  const email = createEmailAddress();
  await chooseFirstBook(page);
  await signInByEmail(page, email);
  await signInByEmail(secondPage, email);

  await page.context().setOffline(true);
  await studyNewWords(page, 5);
  await expect(secondPage.getByText(/今天学了/)).toBeHidden();
  await page.context().setOffline(false);

  await expect(secondPage.getByText('今天学了 5 个词')).toBeVisible();
  await expect(secondPage.getByText(/已学 5 /)).toBeVisible();
});

test('acceptance 12: deleting the account rejects the old credentials and empties the app', async ({
  page,
  secondPage,
  request,
}) => {
  const email = createEmailAddress();
  await chooseFirstBook(page);
  await studyNewWords(page, 2);
  await page.reload();
  const code = await signInByEmail(page, email);
  await signInByEmail(secondPage, email);

  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: '删除账号' }).click();
  await page.getByRole('button', { name: '永久删除' }).click();

  await expect(page.getByRole('button', { name: '选择一本词书' })).toBeVisible();
  const verification = await request.post(`${API_URL}/auth/verify`, { data: { email, code } });
  expect(verification.status()).toBe(400);
  await secondPage.getByRole('button', { name: '设置' }).click();
  await expect(secondPage.getByRole('button', { name: '账号已删除' })).toBeVisible();
});
