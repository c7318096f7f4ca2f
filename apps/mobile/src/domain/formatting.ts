import moment from 'moment';

import { countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toLocalDate } from './time';

/** An exact review interval, such as 2.5 分钟 or 7 天. */
export function formatInterval(intervalMs: number): string {
  if (intervalMs < HOUR_MS) {
    return `${intervalMs / MINUTE_MS} 分钟`;
  }
  if (intervalMs < DAY_MS) {
    return `${intervalMs / HOUR_MS} 小时`;
  }
  return `${intervalMs / DAY_MS} 天`;
}

/** The approximate time until `dueAt`. Beyond 12 hours it counts calendar days. */
export function formatDueTime(dueAt: string, nowMs: number): string {
  const dueAtMs = Date.parse(dueAt);
  if (dueAtMs <= nowMs) {
    return '现在';
  }
  const minuteCount = Math.ceil((dueAtMs - nowMs) / MINUTE_MS);
  if (minuteCount < 60) {
    return `${minuteCount} 分钟后`;
  }
  const hourCount = Math.round(minuteCount / 60);
  const dayCount = countDaysBetween(toLocalDate(nowMs), toLocalDate(dueAtMs));
  if (hourCount <= 12 || dayCount === 0) {
    return `${hourCount} 小时后`;
  }
  return dayCount === 1 ? '明天' : `${dayCount} 天后`;
}

/** Month and day, with the year only when it differs from that of `today`. */
export function formatDate(localDate: string, today: string): string {
  const date = moment(localDate);
  return date.format(date.isSame(today, 'year') ? 'M 月 D 日' : 'YYYY 年 M 月 D 日');
}

/** Minutes and seconds, rounded up so that 00:00 appears only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatAccuracy(correctCount: number, totalCount: number): string {
  return totalCount === 0 ? '—' : `${Math.round((correctCount / totalCount) * 100)}%`;
}

/** Seconds below one minute, and rounded minutes from there. */
export function splitDuration(durationSeconds: number): { value: number; unit: string } {
  return durationSeconds < 60
    ? { value: durationSeconds, unit: '秒' }
    : { value: Math.round(durationSeconds / 60), unit: '分钟' };
}
