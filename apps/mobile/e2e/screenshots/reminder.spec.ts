import { test } from '../support/screenshotTest';

test('reminder', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    setUp: ({ services }) => services.notifications.setPermissions({ authorization: 'denied' }),
  });
  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: '每日提醒' }).click();
  await captureScreen('reminder-picker');
  await page.getByRole('button', { name: '每天 20:00 提醒' }).click();
  await page.getByText('通知未开启').scrollIntoViewIfNeeded();
  await captureScreen('reminder-permission-denied');
  await app.evaluate(({ services }) =>
    services.notifications.setPermissions({
      authorization: 'granted',
      allowsExactAlarms: false,
      hasPowerManager: true,
    }),
  );
  await app.advanceClock(0);
  await page.getByText('收不到提醒？').scrollIntoViewIfNeeded();
  await captureScreen('reminder-android-help');
});
