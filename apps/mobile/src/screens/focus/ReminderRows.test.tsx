import { screen } from '@testing-library/react-native';

import { createDevice, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { pressButton, renderApp, suspendApp } from '../../../dev/testing/renderApp';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { DAY_MS } from '../../domain/time';
import type { NotificationPermissions } from '../../services/notifications';
import { startFocusTasks } from '../../store/focus/startFocusTasks';
import { settingsStored } from '../../store/settings/settingsSlice';

async function openSettings(
  reminderTime: string | null,
  permissions: Partial<NotificationPermissions> = {},
) {
  const services = await renderApp({ settings: { reminderTime } });
  services.notifications.setPermissions(permissions);
  await pressButton('设置');
  return services;
}

beforeEach(startFakeTime);

test('the chosen time schedules a daily notification', async () => {
  const services = await openSettings(null);
  await pressButton(/每日提醒/);
  await pressButton('增加小时');
  await pressButton('增加分钟');

  await pressButton('每天 21:05 提醒');

  expect(services.notifications.getScheduled()).toMatchObject([
    { id: 'daily-reminder', triggerAtMs: Date.parse('2027-01-08T21:05+08:00'), repeatsDaily: true },
  ]);
});

test('a preset is stored in the settings', async () => {
  const services = await openSettings(null);
  await pressButton(/每日提醒/);
  await pressButton('早上，08:00');

  await pressButton('每天 08:00 提醒');

  expect((await readStoredState(services)).settings.reminderTime).toBe('08:00');
});

test('closing the picker keeps the stored time', async () => {
  const services = await openSettings('20:00');
  await pressButton(/每日提醒/);
  await pressButton('增加小时');

  await pressButton('收起');

  expect((await readStoredState(services)).settings.reminderTime).toBe('20:00');
});

test('turning the reminder off cancels its notification', async () => {
  const services = await openSettings('20:00');
  await pressButton(/每日提醒/);

  await pressButton('不提醒');

  expect(services.notifications.getScheduled()).toEqual([]);
});

test('the reminder is scheduled again on foreground', async () => {
  const services = await renderApp({ settings: { reminderTime: '20:00' } });

  await suspendApp(services, 2 * DAY_MS);

  expect(services.notifications.getScheduled()).toMatchObject([
    { triggerAtMs: Date.parse('2027-01-10T20:00+08:00') },
  ]);
});

test('a synced change of the time replaces the notification', async () => {
  const device = await createDevice({ settings: { reminderTime: '20:00' } });
  startFocusTasks(device);

  device.store.dispatch(
    settingsStored({ ...DEFAULT_SETTINGS, reminderTime: '07:30', syncStatus: 'synced' }),
  );

  expect(device.services.notifications.getScheduled()).toMatchObject([
    { triggerAtMs: Date.parse('2027-01-09T07:30+08:00') },
  ]);
});

test('denying the permission prompt shows that notifications are off', async () => {
  const services = await openSettings(null);
  services.notifications.promptResponse = 'denied';
  await pressButton(/每日提醒/);

  await pressButton('每天 20:00 提醒');

  expect(screen.getByText('通知未开启', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a reminder from another device offers the permission prompt', async () => {
  await openSettings('20:00', { authorization: 'undetermined' });

  await pressButton(/通知未开启/);

  expect(screen.queryByText('通知未开启')).toBeNull();
});

test.each([
  [{ authorization: 'denied' }, /通知未开启/, 'notifications'],
  [{ authorization: 'granted', allowsExactAlarms: false }, /提醒可能延迟/, 'exactAlarms'],
  [{ authorization: 'granted', hasPowerManager: true }, /收不到提醒/, 'powerManager'],
] as const)('with %j the row %s opens the %s settings', async (permissions, rowName, page) => {
  const services = await openSettings('20:00', permissions);

  await pressButton(rowName);

  expect(services.notifications.openedSettingsPages).toEqual([page]);
});

test('denied permission is not mentioned while the reminder is off', async () => {
  await openSettings(null, { authorization: 'denied' });

  expect(screen.queryByText('通知未开启')).toBeNull();
});
