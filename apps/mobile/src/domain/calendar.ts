import moment from 'moment';

import { addDays, LOCAL_DATE_FORMAT } from './time';

export const WEEKDAY_LABELS = ['一', '二', '三', '四', '五', '六', '日'];

/** The first day of the month that is `monthOffset` months from the month of `localDate`. */
export function getMonthStart(localDate: string, monthOffset = 0): string {
  return moment(localDate).startOf('month').add(monthOffset, 'months').format(LOCAL_DATE_FORMAT);
}

export function formatMonth(localDate: string): string {
  return moment(localDate).format('YYYY 年 M 月');
}

/** The weeks of a month, Monday first, with null for the days of adjacent months. */
export function listMonthWeeks(localDate: string): (string | null)[][] {
  const monthStart = getMonthStart(localDate);
  const leadingDayCount = moment(monthStart).isoWeekday() - 1;
  const dayCount = moment(monthStart).daysInMonth();
  return Array.from({ length: Math.ceil((leadingDayCount + dayCount) / 7) }, (_, weekIndex) =>
    WEEKDAY_LABELS.map((_label, weekdayIndex) => {
      const dayIndex = weekIndex * 7 + weekdayIndex - leadingDayCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
    }),
  );
}
