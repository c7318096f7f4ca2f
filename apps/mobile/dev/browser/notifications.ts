import type {
  NotificationId,
  NotificationPermissions,
  Notifications,
} from '../../src/services/notifications';

async function getPermissions(): Promise<NotificationPermissions> {
  const { permission } = Notification;
  return {
    authorization: permission === 'default' ? 'undetermined' : permission,
    allowsExactAlarms: true,
    hasPowerManager: false,
  };
}

/** A notification triggers once, and only while the page is open. */
export function createBrowserNotifications(): Notifications {
  const timeoutIds = new Map<NotificationId, number>();
  return {
    getPermissions,
    async requestPermissions() {
      await Notification.requestPermission();
      return getPermissions();
    },
    async schedule({ id, title, body, triggerAtMs }) {
      window.clearTimeout(timeoutIds.get(id));
      const delayMs = triggerAtMs - Date.now();
      if (delayMs > 0) {
        const timeoutId = window.setTimeout(() => new Notification(title, { body }), delayMs);
        timeoutIds.set(id, timeoutId);
      }
    },
    cancel: async (id) => window.clearTimeout(timeoutIds.get(id)),
    openSystemSettings: async (page) => console.info(`A phone opens its ${page} settings here.`),
  };
}
