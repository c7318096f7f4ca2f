import type { Card } from '../api/generated/types.gen';
import { isLearned } from './scheduler';

export interface BookProgress {
  /** Includes the mastered words. */
  learnedCount: number;
  masteredCount: number;
}

export const EMPTY_BOOK_PROGRESS: BookProgress = { learnedCount: 0, masteredCount: 0 };

export function countProgressByBook(cards: Card[]): Map<string, BookProgress> {
  const progressByBook = new Map<string, BookProgress>();
  for (const card of cards) {
    if (card.bookId !== null && isLearned(card)) {
      const progress = progressByBook.get(card.bookId) ?? { ...EMPTY_BOOK_PROGRESS };
      progress.learnedCount += 1;
      progress.masteredCount += card.state === 'mastered' ? 1 : 0;
      progressByBook.set(card.bookId, progress);
    }
  }
  return progressByBook;
}

/** 0 only before the first word and 100 only after the last. */
export function calculateProgressPercent(learnedCount: number, wordCount: number): number {
  if (learnedCount === 0) {
    return 0;
  }
  return Math.min(100, Math.max(1, Math.floor((learnedCount * 100) / wordCount)));
}
