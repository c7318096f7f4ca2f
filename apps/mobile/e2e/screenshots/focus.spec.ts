import { MINUTE_MS } from '../../src/domain/time';
import { test } from '../support/screenshotTest';

test('timer', async ({ page, openApp, captureScreen }) => {
  const app = await openApp();
  await page.getByRole('tab', { name: '专注' }).click();
  await captureScreen('focus-idle');
  await page.getByRole('radio', { name: '雨声' }).click();
  await page.getByRole('button', { name: '开始专注' }).click();
  await app.advanceClock(26 * MINUTE_MS);
  await captureScreen('focus-break');
  await page.getByRole('button', { name: '跳过休息' }).click();
  await captureScreen('focus-waiting');
  await page.getByRole('button', { name: '开始下一轮' }).click();
  await app.advanceClock(6.4 * MINUTE_MS);
  await page.getByText(/^18:/).waitFor();
  await captureScreen('focus-running');
  await page.getByRole('button', { name: '暂停', exact: true }).click();
  await captureScreen('focus-paused');
  await page.getByRole('button', { name: '结束' }).click();
  await captureScreen('focus-stop');
});

test('timer settings', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: '专注' }).click();
  await page.getByRole('button', { name: '开始专注' }).click();
  await page.getByRole('button', { name: '计时设置' }).click();
  await captureScreen('focus-settings');
});

test('permissions and failures', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    settings: { pomodoro: { focusMin: 120, shortBreakMin: 5, longBreakMin: 15, roundsToLong: 12 } },
    setUp: ({ services }) => services.notifications.setPermissions({ authorization: 'denied' }),
  });
  await page.getByRole('tab', { name: '专注' }).click();
  await page.getByRole('button', { name: '开始专注' }).click();
  await captureScreen('focus-permission-denied');
  await app.evaluate(({ services }) =>
    services.notifications.setPermissions({ authorization: 'granted', allowsExactAlarms: false }),
  );
  await app.advanceClock(10 * MINUTE_MS);
  await captureScreen('focus-inexact-alarms');
  await page.getByRole('button', { name: '暂停', exact: true }).click();
  await app.evaluate(({ services }) => {
    services.audioPlayer.playbackError = new Error('player setup failed');
  });
  await page.getByRole('radio', { name: '森林' }).click();
  await captureScreen('focus-player-failure');
});
