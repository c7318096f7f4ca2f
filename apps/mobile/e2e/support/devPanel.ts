import { expect, type Page } from '@playwright/test';

/** Opens the dev panel, presses the control with each label in order, and closes the panel. */
export async function pressDevControls(page: Page, ...labels: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  for (const label of labels) {
    await page.getByRole('dialog').getByText(label, { exact: true }).click();
    await expect(page.getByLabel('Restarting the app')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Close the dev panel' }).click();
}
