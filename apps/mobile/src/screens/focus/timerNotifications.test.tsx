import { screen } from '@testing-library/react-native';

import { NOW_MS } from '../../../dev/testing/builders';
import { createDevice, startFakeTime } from '../../../dev/testing/device';
import { openFocus, sendTickAfter, startFocusTimer } from '../../../dev/testing/focusSteps';
import { advanceTime, pressButton, suspendApp } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/time';
import { startFocusTasks } from '../../store/focus/startFocusTasks';
import { startTimer } from '../../store/focus/timerThunks';
import { learnerDataCleared } from '../../store/rootReducer';

async function startWithDeniedPermission() {
  const services = await openFocus();
  services.notifications.promptResponse = 'denied';
  await pressButton('开始专注');
  return services;
}

async function startWithInexactAlarms() {
  const services = await openFocus();
  services.notifications.setPermissions({ allowsExactAlarms: false });
  await pressButton('开始专注');
  return services;
}

beforeEach(startFakeTime);

test('starting schedules the end of focus and the end of the break', async () => {
  const services = await startFocusTimer();

  expect(services.notifications.getScheduled()).toMatchObject([
    { id: 'focus-end', triggerAtMs: NOW_MS + 1_500_000, body: '已专注 25 分钟，休息 5 分钟吧' },
    { id: 'break-end', triggerAtMs: NOW_MS + 1_800_000, body: '准备好了就开始第 2 轮吧' },
  ]);
});

test('resuming schedules both again, later by the length of the pause', async () => {
  const services = await startFocusTimer();
  await pressButton('暂停');
  await advanceTime(MINUTE_MS);

  await pressButton('继续');

  expect(services.notifications.getScheduled()).toMatchObject([
    { id: 'focus-end', triggerAtMs: NOW_MS + 1_560_000 },
    { id: 'break-end', triggerAtMs: NOW_MS + 1_860_000 },
  ]);
});

test.each([
  ['暂停', 0],
  ['结束', 0],
  ['跳过休息', 26],
  ['结束', 26],
])('%s after %i minutes cancels the notifications', async (buttonName, minuteCount) => {
  const services = await startFocusTimer();
  await suspendApp(services, minuteCount * MINUTE_MS);

  await pressButton(buttonName);

  expect(services.notifications.getScheduled()).toEqual([]);
});

test('returning during the break keeps its notification', async () => {
  const services = await startFocusTimer();

  await suspendApp(services, 26 * MINUTE_MS);

  expect(services.notifications.getScheduled()).toMatchObject([{ id: 'break-end' }]);
});

test('reaching a deadline does not cancel a notification that the system may deliver late', async () => {
  const services = await startFocusTimer();
  const cancel = jest.spyOn(services.notifications, 'cancel');

  await sendTickAfter(services, 25 * MINUTE_MS);
  await sendTickAfter(services, 5 * MINUTE_MS);

  expect(screen.getByText('休息结束')).toBeOnTheScreen();
  expect(cancel).not.toHaveBeenCalled();
});

test("erasing the learner's data cancels the timer's notifications and the reminder", async () => {
  const device = await createDevice({ settings: { reminderTime: '20:00' } });
  startFocusTasks(device);
  device.store.dispatch(startTimer());

  device.store.dispatch(learnerDataCleared());

  expect(device.services.notifications.getScheduled()).toEqual([]);
});

test('opening the tab does not ask for permission', async () => {
  const services = await openFocus();

  expect(await services.notifications.getPermissions()).toMatchObject({
    authorization: 'undetermined',
  });
});

test('the timer runs when permission is denied', async () => {
  await startWithDeniedPermission();

  await advanceTime(1000);

  expect(screen.getByText('24:59')).toBeOnTheScreen();
});

test('denied permission links to the notification settings', async () => {
  const services = await startWithDeniedPermission();

  await pressButton('去开启');

  expect(services.notifications.openedSettingsPages).toEqual(['notifications']);
});

test('the notice disappears after permission is granted in the system settings', async () => {
  const services = await startWithDeniedPermission();

  services.notifications.setPermissions({ authorization: 'granted' });
  await suspendApp(services);

  expect(screen.queryByText('通知未开启')).toBeNull();
});

test('inexact alarms link to the alarm settings', async () => {
  const services = await startWithInexactAlarms();

  await pressButton('去开启');

  expect(services.notifications.openedSettingsPages).toEqual(['exactAlarms']);
});

test('allowing exact alarms schedules the running phase again', async () => {
  const services = await startWithInexactAlarms();
  const schedule = jest.spyOn(services.notifications, 'schedule');

  services.notifications.setPermissions({ allowsExactAlarms: true });
  await suspendApp(services);

  expect(schedule.mock.calls).toMatchObject([[{ id: 'focus-end' }], [{ id: 'break-end' }]]);
});

test('a scheduling failure is reported and leaves the timer running', async () => {
  const services = await openFocus();
  const error = new Error('alarm limit reached');
  jest.spyOn(services.notifications, 'schedule').mockRejectedValue(error);

  await pressButton('开始专注');

  expect(services.crashReporter.errors).toContain(error);
  expect(screen.getByText('专注中')).toBeOnTheScreen();
});
