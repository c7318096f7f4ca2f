import { advanceTimer, getBreakMin, isLastRound, type PomodoroTimer } from '../../domain/pomodoro';
import { calculateNextReminderMs } from '../../domain/reminder';
import type { Unsubscribe } from '../../services/device';
import type { NotificationId, ScheduledNotification } from '../../services/notifications';
import type { Services } from '../../services/services';
import { observeState } from '../observeState';
import type { AppRuntime, AppThunk } from '../types';
import { selectReminderTime } from './focusSelectors';
import { selectTimer } from './focusSlice';

type NotificationContent = Omit<ScheduledNotification, 'id'>;

function buildFocusEndNotification(timer: PomodoroTimer): NotificationContent | null {
  if (timer.phase !== 'focus' || timer.pausedAtMs !== null) {
    return null;
  }
  return {
    title: '专注结束',
    body: `已专注 ${timer.settings.focusMin} 分钟，休息 ${getBreakMin(timer)} 分钟吧`,
    triggerAtMs: timer.endsAtMs,
    repeatsDaily: false,
  };
}

function buildBreakEndNotification(timer: PomodoroTimer): NotificationContent | null {
  const breakTimer = timer.phase === 'focus' ? advanceTimer(timer, timer.endsAtMs) : timer;
  if (breakTimer.phase !== 'break') {
    return null;
  }
  return {
    title: '休息结束',
    body: isLastRound(breakTimer)
      ? '这一组专注完成了，随时可以再来一组'
      : `准备好了就开始第 ${breakTimer.round + 1} 轮吧`,
    triggerAtMs: breakTimer.endsAtMs,
    repeatsDaily: false,
  };
}

function buildReminder(time: string | null, nowMs: number): NotificationContent | null {
  if (time === null) {
    return null;
  }
  return {
    title: '该背单词了',
    body: '花几分钟，看看今天的新词和复习',
    triggerAtMs: calculateNextReminderMs(time, nowMs),
    repeatsDaily: true,
  };
}

/** Schedules `content` under `id`, or cancels `id` when `content` is null. */
function setNotification(
  { notifications, crashReporter }: Services,
  id: NotificationId,
  content: NotificationContent | null,
): void {
  const request =
    content === null ? notifications.cancel(id) : notifications.schedule({ id, ...content });
  request.catch((error: Error) => crashReporter.reportError(error));
}

function scheduleTimerNotifications(services: Services, timer: PomodoroTimer): void {
  setNotification(services, 'focus-end', buildFocusEndNotification(timer));
  setNotification(services, 'break-end', buildBreakEndNotification(timer));
}

function scheduleReminder(services: Services, time: string | null): void {
  setNotification(services, 'daily-reminder', buildReminder(time, services.clock.getNowMs()));
}

/** Applies a changed permission, clock or time zone to every pending notification. */
function rescheduleNotifications(): AppThunk {
  return (_dispatch, getState, { services }) => {
    scheduleTimerNotifications(services, selectTimer(getState()));
    scheduleReminder(services, selectReminderTime(getState()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications
      .requestPermissions()
      .catch((error: Error) => services.crashReporter.reportError(error));
    dispatch(rescheduleNotifications());
  };
}

/** Keeps the pending notifications in agreement with the timer and the reminder time. */
export function startNotifications({ store, services }: AppRuntime): Unsubscribe {
  let previousTimer = selectTimer(store.getState());

  const stopObservingTimer = observeState(store, selectTimer, (timer) => {
    // A phase that reached its deadline keeps its notification, which the system can deliver late.
    const hasElapsed = advanceTimer(previousTimer, services.clock.getNowMs()) !== previousTimer;
    previousTimer = timer;
    if (!hasElapsed) {
      scheduleTimerNotifications(services, timer);
    }
  });
  const stopObservingReminder = observeState(store, selectReminderTime, (time) =>
    scheduleReminder(services, time),
  );
  const unsubscribeFromLifecycle = services.lifecycle.subscribe((isForeground) => {
    if (isForeground) {
      store.dispatch(rescheduleNotifications());
    }
  });

  store.dispatch(rescheduleNotifications());
  return () => {
    stopObservingTimer();
    stopObservingReminder();
    unsubscribeFromLifecycle();
  };
}
