import moment from 'moment';

import { formatMonth, WEEKDAY_LABELS } from './calendar';
import { formatDate } from './formatting';
import { addDays, countDaysBetween, LOCAL_DATE_FORMAT } from './time';

export type PeriodUnit = 'day' | 'week' | 'month';

/** A range of local dates that includes both ends. */
export interface Period {
  startDate: string;
  endDate: string;
}

/** The day, the week (Monday to Sunday) or the month that contains `localDate`. */
export function getPeriod(unit: PeriodUnit, localDate: string): Period {
  const momentUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    startDate: moment(localDate).startOf(momentUnit).format(LOCAL_DATE_FORMAT),
    endDate: moment(localDate).endOf(momentUnit).format(LOCAL_DATE_FORMAT),
  };
}

/** Like `getPeriod`, except that a day extends to the 7 days that end on it. */
export function getChartPeriod(unit: PeriodUnit, localDate: string): Period {
  return unit === 'day'
    ? { startDate: addDays(localDate, -6), endDate: localDate }
    : getPeriod(unit, localDate);
}

export function listDates({ startDate, endDate }: Period): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function formatWeekday(localDate: string): string {
  return `周${WEEKDAY_LABELS[moment(localDate).isoWeekday() - 1]}`;
}

/** Avoids moment, because each step of a drag on a chart formats every date of the month. */
export function formatDateWithoutYear(localDate: string): string {
  const [, month, day] = localDate.split('-').map(Number);
  return `${month} 月 ${day} 日`;
}

export function formatShortDate(localDate: string): string {
  return moment(localDate).format('M/D');
}

/** A week of an earlier year is written in digits, so that it fits on one line. */
function formatWeek({ startDate, endDate }: Period, today: string): string {
  const isCurrentYear = moment(startDate).isSame(today, 'year');
  return [startDate, endDate]
    .map((date) => (isCurrentYear ? formatDateWithoutYear(date) : moment(date).format('YYYY/M/D')))
    .join(' – ');
}

export function formatPeriod(unit: PeriodUnit, localDate: string, today: string): string {
  switch (unit) {
    case 'day': {
      const dayName = localDate === today ? '今天' : formatWeekday(localDate);
      return `${formatDate(localDate, today)} ${dayName}`;
    }
    case 'week':
      return formatWeek(getPeriod(unit, localDate), today);
    case 'month':
      return formatMonth(localDate);
  }
}
