import type { BookPlan, UserSettings } from '../api/generated/types.gen';
import { toTimestamp } from './time';

export const DAILY_NEW_GOAL_RANGE = { min: 5, max: 200, step: 5 };

export const DEFAULT_SETTINGS: UserSettings = {
  activeBookId: null,
  dailyNewGoal: 20,
  speechRate: 1,
  reminderTime: null,
  pomodoro: { focusMin: 25, shortBreakMin: 5, longBreakMin: 15, roundsToLong: 4 },
  nickname: '',
  bookPlans: [],
  updatedAt: toTimestamp(0),
};

export function getBookPlan(settings: UserSettings, bookId: string): BookPlan {
  const storedPlan = settings.bookPlans?.find((plan) => plan.bookId === bookId);
  return storedPlan ?? { bookId, targetDate: null, startLesson: null, skipsKnownWords: false };
}
