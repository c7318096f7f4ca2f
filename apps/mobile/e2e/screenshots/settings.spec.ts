import type { Page } from '@playwright/test';

import { test } from '../support/screenshotTest';

async function openAbout(page: Page): Promise<void> {
  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: '关于言叶' }).click();
}

function scrollToCredits(page: Page): Promise<void> {
  return page.getByRole('heading', { name: '内容来源' }).evaluate((node) => node.scrollIntoView());
}

test('Settings and its pickers', async ({ page, openApp, captureScreen }) => {
  const app = await openApp();
  await page.getByRole('button', { name: '设置' }).click();
  await captureScreen('settings');
  await page.getByRole('button', { name: '每日新词' }).click();
  await captureScreen('settings-goal');
  await page.getByRole('button', { name: '完成' }).click();
  await page.getByRole('button', { name: '语速' }).click();
  await captureScreen('settings-speech');
  await app.evaluate(({ services }) => services.speech.setVoiceStatus('ja-JP', 'missingVoice'));
  await page.getByRole('button', { name: '试听' }).click();
  await captureScreen('settings-no-voice');
  await page.getByRole('button', { name: '完成' }).click();
  await page.getByRole('button', { name: '外观' }).click();
  await captureScreen('settings-theme');
});

test('Settings of a member', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: 'premium', settings: { reminderTime: '20:30', dailyNewGoal: 37 } });
  await page.getByRole('button', { name: '设置' }).click();
  await captureScreen('settings-member');
});

test('About', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openAbout(page);
  await captureScreen('about');
  await scrollToCredits(page);
  await captureScreen('about-credits');
});

test('About without a catalog', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ setUp: ({ services }) => services.network.setOnline(false) });
  await openAbout(page);
  await page.getByRole('button', { name: '重试' }).waitFor();
  await scrollToCredits(page);
  await captureScreen('about-offline');
  await app.evaluate(({ server, services }) => {
    server.setFaults({ latencyMs: 60_000 });
    services.network.setOnline(true);
  });
  await scrollToCredits(page);
  await captureScreen('about-loading');
});
