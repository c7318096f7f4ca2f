import moment from 'moment';

const TIME_FORMAT = 'HH:mm';
const MINUTE_STEP = 5;

export type TimeUnit = 'hour' | 'minute';

/** Returns the first time after `nowMs` at which the local clock shows `time` (HH:mm). */
export function calculateNextReminderMs(time: string, nowMs: number): number {
  const clockTime = { ...parseTime(time), second: 0, millisecond: 0 };
  const todayMs = moment(nowMs).set(clockTime).valueOf();
  return todayMs > nowMs ? todayMs : moment(nowMs).add(1, 'day').set(clockTime).valueOf();
}

/** Moves the hour by 1, or the minute to the adjacent multiple of 5. Each wraps without a carry. */
export function stepTime(time: string, unit: TimeUnit, direction: 1 | -1): string {
  const { hour, minute } = parseTime(time);
  if (unit === 'hour') {
    return formatTime((hour + direction + 24) % 24, minute);
  }
  const stepIndex = (direction === 1 ? Math.floor : Math.ceil)(minute / MINUTE_STEP) + direction;
  return formatTime(hour, (stepIndex * MINUTE_STEP + 60) % 60);
}

function parseTime(time: string): Record<TimeUnit, number> {
  const parsedTime = moment.utc(time, TIME_FORMAT);
  return { hour: parsedTime.hour(), minute: parsedTime.minute() };
}

function formatTime(hour: number, minute: number): string {
  return moment.utc({ hour, minute }).format(TIME_FORMAT);
}
