import { Linking, Platform } from 'react-native';

import type { ScheduledNotification } from '../notifications';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return {
    ...jest.requireActual('@notifee/react-native'),
    __esModule: true,
    default: {
      cancelTriggerNotification: jest.fn(),
      createChannel: jest.fn(),
      createTriggerNotification: jest.fn(),
      getNotificationSettings: jest.fn(),
      getPowerManagerInfo: jest.fn(),
      openAlarmPermissionSettings: jest.fn(),
      openNotificationSettings: jest.fn(),
      openPowerManagerSettings: jest.fn(),
      requestPermission: jest.fn(),
    },
  };
});

const {
  default: library,
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} = jest.requireMock('@notifee/react-native');

const NOW_MS = 1_800_000_000_000;
const FOCUS_END: ScheduledNotification = {
  id: 'focus-end',
  title: '专注结束',
  body: '休息 5 分钟吧',
  triggerAtMs: 1_800_000_060_000,
  repeatsDaily: false,
};
const notifications = createNotifications({ getNowMs: () => NOW_MS });

function buildSettings(authorization: string, alarm = 'ENABLED') {
  return {
    authorizationStatus: AuthorizationStatus[authorization],
    android: { alarm: AndroidNotificationSetting[alarm] },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getNotificationSettings.mockResolvedValue(buildSettings('AUTHORIZED'));
  library.getPowerManagerInfo.mockResolvedValue({ activity: null });
});

describe.each(['ios', 'android'] as const)('notifications on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('schedules an audible notification with an exact alarm', async () => {
    await notifications.schedule(FOCUS_END);
    expect(library.createTriggerNotification).toHaveBeenCalledWith(
      {
        id: 'focus-end',
        title: '专注结束',
        body: '休息 5 分钟吧',
        android: {
          channelId: 'focus-timer',
          color: '#037F4E',
          importance: AndroidImportance.HIGH,
          pressAction: { id: 'default' },
          smallIcon: 'ic_notification',
          sound: 'default',
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: 1_800_000_060_000,
        repeatFrequency: RepeatFrequency.NONE,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  });

  test.each([
    ['break-end', 'focus-timer', '专注计时'],
    ['daily-reminder', 'daily-reminder', '每日学习提醒'],
  ] as const)('creates the channel of %s', async (id, channelId, name) => {
    await notifications.schedule({ ...FOCUS_END, id });
    expect(library.createChannel).toHaveBeenCalledWith({
      id: channelId,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('repeats a daily notification', async () => {
    await notifications.schedule({ ...FOCUS_END, repeatsDaily: true });
    const [, trigger] = library.createTriggerNotification.mock.lastCall;
    expect(trigger.repeatFrequency).toBe(RepeatFrequency.DAILY);
  });

  test('only removes the pending trigger when the time has passed', async () => {
    await notifications.schedule({ ...FOCUS_END, triggerAtMs: NOW_MS });
    expect(library.createTriggerNotification).not.toHaveBeenCalled();
    expect(library.cancelTriggerNotification).toHaveBeenCalledWith('focus-end');
  });

  test('cancels after a schedule call that is still in progress', async () => {
    await Promise.all([notifications.schedule(FOCUS_END), notifications.cancel('focus-end')]);
    expect(library.cancelTriggerNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
      library.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s after a request', async (status, authorization) => {
    library.requestPermission.mockResolvedValue(buildSettings(status));
    await expect(notifications.requestPermissions()).resolves.toEqual({
      authorization,
      allowsExactAlarms: true,
      hasPowerManager: false,
    });
  });
});

test("opens the app's settings for notifications on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await notifications.openSystemSettings('notifications');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('Android only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.getNotificationSettings.mockResolvedValue(buildSettings('AUTHORIZED', 'DISABLED'));
  });

  test('uses an inexact alarm without the exact-alarm permission', async () => {
    await notifications.schedule(FOCUS_END);
    const [, trigger] = library.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('reports the restrictions that can delay a notification', async () => {
    library.getPowerManagerInfo.mockResolvedValue({ activity: 'AutoStartManagementActivity' });
    await expect(notifications.getPermissions()).resolves.toEqual({
      authorization: 'granted',
      allowsExactAlarms: false,
      hasPowerManager: true,
    });
  });

  test.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['powerManager', 'openPowerManagerSettings'],
  ] as const)('opens the %s page with %s', async (page, methodName) => {
    await notifications.openSystemSettings(page);
    expect(library[methodName]).toHaveBeenCalledTimes(1);
  });
});
