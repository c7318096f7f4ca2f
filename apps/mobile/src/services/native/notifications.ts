import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { Clock } from '../device';
import type {
  NotificationId,
  NotificationPermissions,
  Notifications,
  ScheduledNotification,
  SystemSettingsPage,
} from '../notifications';
import { createTaskQueue } from './taskQueue';

const FOCUS_CHANNEL = { id: 'focus-timer', name: '专注计时' };
/** Android fixes a channel's sound and importance at creation; changing them needs a new id. */
const CHANNELS: Record<NotificationId, { id: string; name: string }> = {
  'focus-end': FOCUS_CHANNEL,
  'break-end': FOCUS_CHANNEL,
  'daily-reminder': { id: 'daily-reminder', name: '每日学习提醒' },
};

const AUTHORIZATIONS: Record<AuthorizationStatus, NotificationPermissions['authorization']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function buildPermissions(settings: NotificationSettings): Promise<NotificationPermissions> {
  const { activity } = await notifee.getPowerManagerInfo();
  return {
    authorization: AUTHORIZATIONS[settings.authorizationStatus],
    allowsExactAlarms: allowsExactAlarms(settings),
    hasPowerManager: Boolean(activity),
  };
}

async function createTrigger(notification: ScheduledNotification, clock: Clock): Promise<void> {
  const { id, title, body, triggerAtMs, repeatsDaily } = notification;
  const channel = CHANNELS[id];
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  // Without the permission, notifee drops an exact trigger and reports success.
  const alarmType = allowsExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Checked after the last await, because notifee throws for a past timestamp.
  if (triggerAtMs <= clock.getNowMs()) {
    await notifee.cancelTriggerNotification(id);
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: channel.id,
        color: '#037F4E',
        pressAction: { id: 'default' },
        smallIcon: 'ic_notification',
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAtMs,
      repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      alarmManager: { type: alarmType },
    },
  );
}

function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'notifications':
      return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'powerManager':
      return notifee.openPowerManagerSettings();
  }
}

export function createNotifications(clock: Clock): Notifications {
  // Scheduling takes several native calls, which a later `cancel` must not overtake.
  const enqueue = createTaskQueue();
  return {
    getPermissions: () => notifee.getNotificationSettings().then(buildPermissions),
    requestPermissions: () =>
      notifee.requestPermission({ badge: false, carPlay: false }).then(buildPermissions),
    schedule: (notification) => enqueue(() => createTrigger(notification, clock)),
    cancel: (id) => enqueue(() => notifee.cancelTriggerNotification(id)),
    openSystemSettings,
  };
}

/** notifee requires a handler. A press only opens the app, so there is nothing to handle. */
export function registerNotificationHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
