import { expect } from '@playwright/test';

import { signInByEmail } from '../support/accountSteps';
import { test } from '../support/journeyTest';
import { createEmailAddress } from '../support/mail';

/** 𠮷 is one code point and two UTF-16 units. */
const LONGEST_VALUES = {
  假名: 'ｱ'.repeat(40),
  汉字: '𠮷'.repeat(40),
  释义: '𠮷'.repeat(200),
  笔记: '𠮷'.repeat(500),
};

test('a word at every length limit syncs to a second device, and so does its deletion', async ({
  page,
  secondPage,
}) => {
  const email = createEmailAddress();
  await signInByEmail(page, email);
  await signInByEmail(secondPage, email);
  await page.getByRole('button', { name: '我的单词' }).click();
  await page.getByRole('button', { name: '添加单词' }).click();
  for (const [name, text] of Object.entries(LONGEST_VALUES)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page.getByRole('button', { name: '保存', exact: true }).click();

  await secondPage.getByRole('button', { name: '我的单词' }).click();
  await secondPage.getByRole('button', { name: 'ア'.repeat(40) }).click();
  await secondPage.getByRole('button', { name: '编辑' }).click();
  await secondPage.getByRole('button', { name: '删除单词' }).click();
  await secondPage.getByRole('button', { name: '删除', exact: true }).click();

  await expect(page.getByText('还没有自己的单词')).toBeVisible();
});
