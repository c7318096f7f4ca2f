/** Scheduling an id again replaces its pending notification. */
export type NotificationId = 'focus-end' | 'break-end' | 'daily-reminder';

export interface ScheduledNotification {
  id: NotificationId;
  title: string;
  body: string;
  /** A time that has passed schedules nothing. */
  triggerAtMs: number;
  repeatsDaily: boolean;
}

export interface NotificationPermissions {
  /** Android reports `denied` before the first request as well. */
  authorization: 'granted' | 'denied' | 'undetermined';
  /** False on Android without the exact-alarm permission: notifications can then arrive late. */
  allowsExactAlarms: boolean;
  /** True on Android phones whose vendor power manager can drop scheduled notifications. */
  hasPowerManager: boolean;
}

export type SystemSettingsPage = 'notifications' | 'exactAlarms' | 'powerManager';

export interface Notifications {
  getPermissions(): Promise<NotificationPermissions>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermissions(): Promise<NotificationPermissions>;
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Cancels the pending trigger; a notification that is already displayed stays. */
  cancel(id: NotificationId): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
