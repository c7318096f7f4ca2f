import { expect, type Page } from '@playwright/test';

import { readLoginCode } from './mail';

/** Starts on the SignIn screen, and returns the login code that was used. */
export async function completeSignIn(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: '邮箱' }).fill(email);
  await page.getByRole('button', { name: '获取验证码' }).click();
  const code = await readLoginCode(email);
  await page.getByRole('textbox', { name: '验证码' }).fill(code);
  return code;
}

/** Starts and ends on Home, and returns the login code that was used. */
export async function signInByEmail(page: Page, email: string): Promise<string> {
  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: /^登录/ }).click();
  const code = await completeSignIn(page, email);
  await expect(page.getByRole('button', { name: '已同步' })).toBeVisible();
  await page.getByRole('button', { name: '返回' }).click();
  return code;
}
