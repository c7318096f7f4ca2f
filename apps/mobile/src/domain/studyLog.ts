import type { Card, StudyKind, StudyLog } from '../api/generated/types.gen';
import { type Grade, isLearned } from './scheduler';
import { SECOND_MS, toLocalDate, toTimestamp } from './time';

const MAX_ANSWER_SECONDS = 60;

/** The additive fields of a log. */
export type StudyActivity = Pick<
  StudyLog,
  'newCount' | 'reviewCount' | 'correct' | 'total' | 'durationSeconds'
>;

export const EMPTY_ACTIVITY: StudyActivity = {
  newCount: 0,
  reviewCount: 0,
  correct: 0,
  total: 0,
  durationSeconds: 0,
};

export function sumActivities(activities: StudyActivity[]): StudyActivity {
  const sum = { ...EMPTY_ACTIVITY };
  for (const activity of activities) {
    sum.newCount += activity.newCount;
    sum.reviewCount += activity.reviewCount;
    sum.correct += activity.correct;
    sum.total += activity.total;
    sum.durationSeconds += activity.durationSeconds;
  }
  return sum;
}

export function roundToMinutes(durationSeconds: number): number {
  return Math.round(durationSeconds / 60);
}

/** `card` is the card as it was before the answer. */
export function measureAnswer(card: Card, grade: Grade, durationMs: number): StudyActivity {
  return {
    newCount: isLearned(card) ? 0 : 1,
    reviewCount: isLearned(card) ? 1 : 0,
    correct: grade === 'know' ? 1 : 0,
    total: 1,
    durationSeconds: Math.min(MAX_ANSWER_SECONDS, Math.max(0, Math.round(durationMs / SECOND_MS))),
  };
}

export function createStudyLog(id: string, kind: StudyKind, nowMs: number): StudyLog {
  return {
    ...EMPTY_ACTIVITY,
    id,
    kind,
    date: toLocalDate(nowMs),
    minutes: 0,
    updatedAt: toTimestamp(nowMs),
  };
}

export function addActivity(log: StudyLog, activity: StudyActivity): StudyLog {
  const sum = sumActivities([log, activity]);
  return { ...log, ...sum, minutes: roundToMinutes(sum.durationSeconds) };
}

/** Excludes the logs that undo has emptied, so that they do not count as study days. */
export function groupLogsByDate(logs: StudyLog[]): Map<string, StudyLog[]> {
  const logsByDate = new Map<string, StudyLog[]>();
  for (const log of logs) {
    if (log.total > 0 || log.durationSeconds > 0) {
      const dayLogs = logsByDate.get(log.date) ?? [];
      dayLogs.push(log);
      logsByDate.set(log.date, dayLogs);
    }
  }
  return logsByDate;
}
