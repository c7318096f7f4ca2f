import { isScheduled } from './scheduler';
import { isSpellable } from './spelling';
import type { StudyItem, StudyWord } from './studyWord';
import { compareTimestamps, toTimestamp } from './time';

/** The learned words of the active book, the due words, or Wrong Words. */
export type PracticeSource = 'learned' | 'due' | 'wrong';

/** Each mode has a route of the same name. */
export const PRACTICE_MODES = ['Listening', 'Matching', 'Spelling', 'Challenge'] as const;

export type PracticeMode = (typeof PRACTICE_MODES)[number];

export const MIN_WORD_COUNTS: Record<PracticeMode, number> = {
  Listening: 4,
  Matching: 6,
  Spelling: 4,
  Challenge: 4,
};

export type ModeStatus = 'available' | 'tooFewWords' | 'emptyPool' | 'noSpellableWord';

/** The words of one round, fixed when it starts. */
export interface RoundWords {
  /** The words of the source, in the order that the round takes them. */
  poolWords: StudyWord[];
  /** Other learned words, which extend a short list of due or wrong words. */
  paddingWords: StudyWord[];
  /** Words of the pool's books, learned or not. They serve only as distractors. */
  bookWords: StudyWord[];
}

/** `usableWordCount` counts the words of `poolItems` and their padding. */
export function getModeStatus(
  mode: PracticeMode,
  poolItems: StudyItem[],
  usableWordCount: number,
): ModeStatus {
  if (usableWordCount < MIN_WORD_COUNTS[mode]) {
    return 'tooFewWords';
  }
  if (poolItems.length === 0) {
    return 'emptyPool';
  }
  if (mode === 'Spelling' && !poolItems.some(({ word }) => isSpellable(word.kana))) {
    return 'noSpellableWord';
  }
  return 'available';
}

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

/**
 * Moves the words of `answeredWordIds` to the end, in the order of their last answer. Without it,
 * a missed word would return after 5 minutes, ahead of words that the session has not asked yet.
 */
export function deferAnsweredWords(words: StudyWord[], answeredWordIds: string[]): StudyWord[] {
  const answerIndexes = new Map(answeredWordIds.map((wordId, index) => [wordId, index]));
  const getAnswerIndex = (word: StudyWord): number => answerIndexes.get(word.id) ?? 0;
  const answeredWords: StudyWord[] = [];
  const otherWords: StudyWord[] = [];
  for (const word of words) {
    (answerIndexes.has(word.id) ? answeredWords : otherWords).push(word);
  }
  answeredWords.sort((first, second) => getAnswerIndex(first) - getAnswerIndex(second));
  return otherWords.concat(answeredWords);
}
