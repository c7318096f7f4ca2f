import type { Clock } from '../../src/services/device';
import type {
  NotificationId,
  NotificationPermissions,
  Notifications,
  ScheduledNotification,
  SystemSettingsPage,
} from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  /** The user's response to the system prompt, which appears while `undetermined`. */
  promptResponse: 'granted' | 'denied';
  openedSettingsPages: SystemSettingsPage[];
  setPermissions(permissions: Partial<NotificationPermissions>): void;
  /** Returns the notifications that will still trigger, in scheduling order. */
  getScheduled(): ScheduledNotification[];
  /** Returns the notifications whose `triggerAtMs` passed before they were cancelled. */
  getDelivered(): ScheduledNotification[];
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const notificationsById = new Map<NotificationId, ScheduledNotification>();
  const cancelledAfterDelivery: ScheduledNotification[] = [];
  let permissions: NotificationPermissions = {
    authorization: 'undetermined',
    allowsExactAlarms: true,
    hasPowerManager: false,
  };

  function hasTriggered(notification: ScheduledNotification): boolean {
    return notification.triggerAtMs <= clock.getNowMs();
  }

  function removeNotification(id: NotificationId): void {
    const notification = notificationsById.get(id);
    if (notification !== undefined && hasTriggered(notification)) {
      cancelledAfterDelivery.push(notification);
    }
    notificationsById.delete(id);
  }

  const notifications: FakeNotifications = {
    promptResponse: 'granted',
    openedSettingsPages: [],
    getPermissions: async () => permissions,
    async requestPermissions() {
      if (permissions.authorization === 'undetermined') {
        notifications.setPermissions({ authorization: notifications.promptResponse });
      }
      return permissions;
    },
    async schedule(notification) {
      removeNotification(notification.id);
      if (!hasTriggered(notification)) {
        notificationsById.set(notification.id, notification);
      }
    },
    cancel: async (id) => removeNotification(id),
    async openSystemSettings(page) {
      notifications.openedSettingsPages.push(page);
    },
    setPermissions(changes) {
      permissions = { ...permissions, ...changes };
    },
    getScheduled: () =>
      [...notificationsById.values()].filter(
        (notification) => notification.repeatsDaily || !hasTriggered(notification),
      ),
    getDelivered: () =>
      permissions.authorization === 'granted'
        ? [...cancelledAfterDelivery, ...notificationsById.values()].filter(hasTriggered)
        : [],
  };
  return notifications;
}
