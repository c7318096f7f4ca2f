import moment from 'moment';

import type { Card, CardState, FocusSession, StudyLog } from '../api/generated/types.gen';
import { listDates, type Period } from './period';
import { isScheduled } from './scheduler';
import { type StudyActivity, sumActivities } from './studyLog';
import { addDays, getDayStartTimestamp, toLocalDate } from './time';

const FORECAST_DAY_COUNT = 7;

export interface Totals extends StudyActivity {
  focusMinutes: number;
}

export interface DailyTotals extends Totals {
  date: string;
}

export interface DailyDueCount {
  date: string;
  dueCount: number;
}

function getDayEndTimestamp(localDate: string): string {
  return moment(localDate).endOf('day').toISOString();
}

/** A session belongs to the local day on which it started. */
function filterSessions(sessions: FocusSession[], period: Period): FocusSession[] {
  const start = getDayStartTimestamp(period.startDate);
  const end = getDayEndTimestamp(period.endDate);
  return sessions.filter(({ startedAt }) => startedAt >= start && startedAt <= end);
}

export function sumFocusMinutes(sessions: FocusSession[], localDate: string): number {
  const daySessions = filterSessions(sessions, { startDate: localDate, endDate: localDate });
  return daySessions.reduce((minuteCount, session) => minuteCount + session.actualMin, 0);
}

/** One entry for each date of `period`, with zeros on the days without records. */
export function listDailyTotals(
  logsByDate: ReadonlyMap<string, StudyLog[]>,
  sessions: FocusSession[],
  period: Period,
): DailyTotals[] {
  const periodSessions = filterSessions(sessions, period);
  return listDates(period).map((date) => ({
    ...sumActivities(logsByDate.get(date) ?? []),
    date,
    focusMinutes: sumFocusMinutes(periodSessions, date),
  }));
}

export function sumTotals(days: Totals[]): Totals {
  const focusMinutes = days.reduce((minuteCount, day) => minuteCount + day.focusMinutes, 0);
  return { ...sumActivities(days), focusMinutes };
}

/** The date of the earliest log or focus session, and at the latest `today`. */
export function findFirstRecordDate(
  studyDates: string[],
  sessions: FocusSession[],
  today: string,
): string {
  const getEarlier = (first: string, second: string): string => (second < first ? second : first);
  const firstStartedAt = sessions
    .map((session) => session.startedAt)
    .reduce(getEarlier, getDayStartTimestamp(today));
  return studyDates.reduce(getEarlier, toLocalDate(Date.parse(firstStartedAt)));
}

export function countCardsByState(cards: Card[]): Record<CardState, number> {
  const counts = { new: 0, learning: 0, review: 0, mastered: 0 };
  for (const card of cards) {
    counts[card.state] += 1;
  }
  return counts;
}

/**
 * Counts each scheduled card on the local day of its `dueAt`. Today also has the overdue cards and
 * the `newCustomWordCount` unanswered custom words, which are due from their creation.
 */
export function forecastDueCounts(
  cards: Card[],
  newCustomWordCount: number,
  today: string,
): DailyDueCount[] {
  const endDate = addDays(today, FORECAST_DAY_COUNT - 1);
  const dates = listDates({ startDate: today, endDate });
  const days = dates.map((date) => ({ date, dueCount: date === today ? newCustomWordCount : 0 }));
  const dayEnds = dates.map(getDayEndTimestamp);
  const forecastEnd = getDayEndTimestamp(endDate);
  for (const { dueAt } of cards.filter((card) => card.dueAt <= forecastEnd && isScheduled(card))) {
    const day = days[dayEnds.findIndex((dayEnd) => dueAt <= dayEnd)];
    if (day !== undefined) {
      day.dueCount += 1;
    }
  }
  return days;
}
