import { countDaysBetween } from './time';

export interface Streak {
  currentDayCount: number;
  longestDayCount: number;
}

/** A streak that reached yesterday is still current: the learner has today to extend it. */
export function calculateStreak(studyDates: string[], today: string): Streak {
  const sortedDates = [...new Set(studyDates)].filter((date) => date <= today).sort();
  let previousDate: string | null = null;
  let dayCount = 0;
  let longestDayCount = 0;
  for (const date of sortedDates) {
    const isConsecutive = previousDate !== null && countDaysBetween(previousDate, date) === 1;
    dayCount = isConsecutive ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    previousDate = date;
  }
  const isCurrent = previousDate !== null && countDaysBetween(previousDate, today) <= 1;
  return { currentDayCount: isCurrent ? dayCount : 0, longestDayCount };
}
