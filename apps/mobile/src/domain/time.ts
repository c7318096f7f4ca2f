import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Every stored timestamp has this one format, so timestamps compare correctly as strings. */
export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toLocalDate(timeMs: number): string {
  return moment(timeMs).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate: string, dayCount: number): string {
  return moment(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** `Date.parse` reads a date without a time as UTC, where every day has 24 hours. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function compareTimestamps(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function getDayStartTimestamp(localDate: string): string {
  return moment(localDate).toISOString();
}
