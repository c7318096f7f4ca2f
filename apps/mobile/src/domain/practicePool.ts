import { isScheduled } from './scheduler';
import type { StudyItem } from './studyWord';
import { compareTimestamps, toTimestamp } from './time';

/** The learned words of the active book, the due words, or Wrong Words. */
export type PracticeSource = 'learned' | 'due' | 'wrong';

/** Due words first, oldest `dueAt` first; then the least recently answered. */
export function sortPracticePool(items: StudyItem[], nowMs: number): StudyItem[] {
  const now = toTimestamp(nowMs);
  const isDue = ({ card }: StudyItem): boolean => isScheduled(card) && card.dueAt <= now;
  const dueItems = items
    .filter(isDue)
    .sort((first, second) => compareTimestamps(first.card.dueAt, second.card.dueAt));
  const otherItems = items
    .filter((item) => !isDue(item))
    .sort((first, second) =>
      compareTimestamps(first.card.lastAnsweredAt ?? '', second.card.lastAnsweredAt ?? ''),
    );
  return dueItems.concat(otherItems);
}
