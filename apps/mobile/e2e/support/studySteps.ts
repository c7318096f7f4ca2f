import type { Page } from '@playwright/test';

/** The app ignores an answer that comes sooner than a learner could have read the card. */
const READING_TIME_MS = 300;

/** Starts on Home of a fresh install and ends on Home. */
export async function chooseFirstBook(page: Page): Promise<void> {
  await page.getByRole('button', { name: '选择一本词书' }).click();
  await page.getByRole('button', { name: 'JLPT N5 词汇' }).click();
  await page.getByRole('button', { name: '设为当前词书' }).click();
}

/** Starts on Home and ends inside the study session. */
export async function studyNewWords(page: Page, wordCount: number): Promise<void> {
  await page.getByRole('button', { name: '开始学习' }).click();
  for (let index = 0; index < wordCount; index += 1) {
    await page.getByRole('button', { name: /^认识/ }).click({ delay: READING_TIME_MS });
  }
}
