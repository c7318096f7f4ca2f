import { test } from '../support/screenshotTest';

test('kana chart', async ({ page, openApp, captureScreen }) => {
  const app = await openApp();
  await page.getByRole('button', { name: '五十音图' }).click();
  await page.getByRole('button', { name: 'す su' }).click();
  await captureScreen('kana-basic');
  await page.getByRole('tab', { name: '片假名' }).click();
  await page.getByRole('tab', { name: '浊音' }).click();
  await captureScreen('kana-voiced');
  await page.getByRole('tab', { name: '拗音' }).click();
  await captureScreen('kana-contracted');
  await app.evaluate(({ services }) => services.speech.setVoiceStatus('ja-JP', 'missingVoice'));
  await page.getByRole('button', { name: 'キャ kya' }).click();
  await captureScreen('kana-no-voice');
});
