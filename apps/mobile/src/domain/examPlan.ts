import moment from 'moment';

import type { Card } from '../api/generated/types.gen';
import { calculateTransition, type Grade, isScheduled, STAGE_INTERVALS_MS } from './scheduler';
import { DAILY_NEW_GOAL_RANGE } from './settings';
import { estimateStudyMinutes } from './studyQueue';
import { countDaysBetween, DAY_MS, LOCAL_DATE_FORMAT } from './time';

/** The share of each answer that the forecast assumes. */
export const ASSUMED_GRADE_SHARES: Record<Grade, number> = {
  know: 0.85,
  vague: 0.05,
  dontKnow: 0.1,
};

const GRADES: Grade[] = ['know', 'vague', 'dontKnow'];

/** What is left of a book today. */
export interface RemainingWork {
  today: string;
  upcomingCount: number;
  introducedTodayCount: number;
}

/** The number of days after today on which the last new word is introduced. */
export function countDaysToFinish(work: RemainingWork, dailyNewGoal: number): number {
  const todayCapacity = Math.max(0, dailyNewGoal - work.introducedTodayCount);
  return Math.ceil(Math.max(0, work.upcomingCount - todayCapacity) / dailyNewGoal);
}

export function isOnSchedule(work: RemainingWork, goal: number, targetDate: string): boolean {
  return countDaysToFinish(work, goal) < countDaysBetween(work.today, targetDate);
}

/** The lowest goal that finishes the book before `targetDate`, or null when none does. */
export function findRequiredGoal(work: RemainingWork, targetDate: string): number | null {
  for (let goal = DAILY_NEW_GOAL_RANGE.min; goal <= DAILY_NEW_GOAL_RANGE.max; goal += 1) {
    if (isOnSchedule(work, goal, targetDate)) {
      return goal;
    }
  }
  return null;
}

interface ForecastInput {
  cards: Card[];
  upcomingCount: number;
  dailyNewGoal: number;
  dayCount: number;
  nowMs: number;
}

interface Forecast {
  dailyReviewCount: number;
  dailyMinutes: number;
}

/**
 * The average daily workload of one session a day. It runs the real scheduler on the expected
 * number of cards at each stage, so it needs no randomness.
 */
export function forecastWorkload(input: ForecastInput): Forecast {
  const { cards, upcomingCount, dailyNewGoal, dayCount, nowMs } = input;
  const dueCountsByDay = Array.from({ length: dayCount }, () => STAGE_INTERVALS_MS.map(() => 0));

  function addDueCards(dayIndex: number, stage: number, cardCount: number): void {
    const dueCounts = dueCountsByDay[dayIndex];
    if (dueCounts !== undefined) {
      dueCounts[stage] = (dueCounts[stage] ?? 0) + cardCount;
    }
  }

  function answerCards(dayIndex: number, stage: number, cardCount: number): void {
    for (const grade of GRADES) {
      const transition = calculateTransition(stage, grade);
      if (transition.state !== 'mastered') {
        const dueDayIndex = dayIndex + Math.ceil(transition.intervalMs / DAY_MS);
        addDueCards(dueDayIndex, transition.stage, cardCount * ASSUMED_GRADE_SHARES[grade]);
      }
    }
  }

  for (const card of cards.filter(isScheduled)) {
    addDueCards(Math.max(0, Math.ceil((Date.parse(card.dueAt) - nowMs) / DAY_MS)), card.stage, 1);
  }
  let reviewCount = 0;
  let introducedCount = 0;
  dueCountsByDay.forEach((dueCounts, dayIndex) => {
    dueCounts.forEach((cardCount, stage) => {
      reviewCount += cardCount;
      answerCards(dayIndex, stage, cardCount);
    });
    const newCount = Math.min(dailyNewGoal, upcomingCount - introducedCount);
    introducedCount += newCount;
    answerCards(dayIndex, 0, newCount);
  });
  return {
    dailyReviewCount: Math.round(reviewCount / dayCount),
    dailyMinutes: estimateStudyMinutes(reviewCount / dayCount, introducedCount / dayCount),
  };
}

/** The next two JLPT dates: the test is normally held on the first Sunday of July and December. */
export function listJlptDates(today: string): string[] {
  const year = moment(today).year();
  return [year, year + 1]
    .flatMap((examYear) => [`${examYear}-07-01`, `${examYear}-12-01`])
    .map((monthStart) => moment(monthStart).isoWeekday(7).format(LOCAL_DATE_FORMAT))
    .filter((date) => date > today)
    .slice(0, 2);
}
