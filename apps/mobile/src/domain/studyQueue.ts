import type { BookPlan, Card, CustomWord, Word } from '../api/generated/types.gen';
import { createCard, isLearned, isScheduled } from './scheduler';
import { convertCustomWord, getSpellingKey, type StudyItem, type StudyWord } from './studyWord';
import { compareTimestamps, getDayStartTimestamp, toTimestamp } from './time';

/** A longer queue is studied in groups of this size. */
export const STUDY_GROUP_SIZE = 50;

/** The words that the learner can study now. A card whose word is absent is ignored. */
export type WordsById = ReadonlyMap<string, StudyWord>;

export function joinCardsWithWords(cards: Card[], wordsById: WordsById): StudyItem[] {
  const items: StudyItem[] = [];
  for (const card of cards) {
    const word = wordsById.get(card.wordId);
    if (word !== undefined) {
      items.push({ word, card });
    }
  }
  return items;
}

function collectLearnedWordIds(cards: Card[], bookId: string | null): Set<string> {
  return new Set(
    cards.filter((card) => card.bookId === bookId && isLearned(card)).map((card) => card.wordId),
  );
}

function listNewCustomItems(customWords: CustomWord[], cards: Card[]): StudyItem[] {
  if (customWords.length === 0) {
    return [];
  }
  const learnedWordIds = collectLearnedWordIds(cards, null);
  return customWords
    .filter((customWord) => !learnedWordIds.has(customWord.id))
    .map((customWord) => {
      const word = convertCustomWord(customWord);
      return { word, card: createCard(word, customWord.createdAt) };
    });
}

/** Due cards and unanswered custom words, oldest `dueAt` first. */
export function listDueItems(
  cards: Card[],
  customWords: CustomWord[],
  wordsById: WordsById,
  nowMs: number,
): StudyItem[] {
  const now = toTimestamp(nowMs);
  const dueCards = cards.filter((card) => card.dueAt <= now && isScheduled(card));
  return joinCardsWithWords(dueCards, wordsById)
    .concat(listNewCustomItems(customWords, cards))
    .sort((first, second) => compareTimestamps(first.card.dueAt, second.card.dueAt));
}

/** The earliest `dueAt` after `nowMs`, or null when no review is scheduled. */
export function findNextDueAt(cards: Card[], wordsById: WordsById, nowMs: number): string | null {
  const now = toTimestamp(nowMs);
  let nextDueAt: string | null = null;
  for (const card of cards) {
    const isEarliest = nextDueAt === null || card.dueAt < nextDueAt;
    if (isEarliest && card.dueAt > now && isScheduled(card) && wordsById.has(card.wordId)) {
      nextDueAt = card.dueAt;
    }
  }
  return nextDueAt;
}

/** Custom words do not count toward the daily goal. */
export function countIntroducedWords(cards: Card[], wordsById: WordsById, date: string): number {
  return cards.filter(
    (card) => card.introducedOn === date && !card.isCustom && wordsById.has(card.wordId),
  ).length;
}

export function countAnsweredWords(cards: Card[], date: string): number {
  const dayStart = getDayStartTimestamp(date);
  return cards.filter((card) => card.lastAnsweredAt !== null && card.lastAnsweredAt >= dayStart)
    .length;
}

export function listUnlearnedWords(bookId: string, bookWords: Word[], cards: Card[]): Word[] {
  const learnedWordIds = collectLearnedWordIds(cards, bookId);
  return bookWords.filter((word) => !learnedWordIds.has(word.id));
}

export function excludeEarlierLessons(words: Word[], startLesson: number | null): Word[] {
  return startLesson === null
    ? words
    : words.filter((word) => word.lesson === null || word.lesson >= startLesson);
}

/** Removes the words whose kanji and kana have a learned card in any book. */
export function excludeKnownWords(words: Word[], cards: Card[], wordsById: WordsById): Word[] {
  // Filtering by kana first avoids building a spelling key for most cards.
  const readings = new Set(words.map((word) => word.kana));
  const homophones = [...wordsById.values()].filter((word) => readings.has(word.kana));
  const knownKeys = new Set(
    joinCardsWithWords(cards, new Map(homophones.map((word) => [word.id, word])))
      .filter(({ card }) => isLearned(card) && !card.isCustom)
      .map(({ word }) => getSpellingKey(word)),
  );
  return words.filter((word) => !knownKeys.has(getSpellingKey(word)));
}

/** The words that the book of `plan` has yet to introduce, in book order. */
export function listUpcomingWords(
  plan: BookPlan,
  bookWords: Word[],
  cards: Card[],
  wordsById: WordsById,
): Word[] {
  const unlearnedWords = listUnlearnedWords(plan.bookId, bookWords, cards);
  const words = excludeEarlierLessons(unlearnedWords, plan.startLesson);
  return plan.skipsKnownWords ? excludeKnownWords(words, cards, wordsById) : words;
}

export function takeNewWords(
  upcomingWords: Word[],
  dailyNewGoal: number,
  introducedCount: number,
): Word[] {
  return upcomingWords.slice(0, Math.max(0, dailyNewGoal - introducedCount));
}

/** The next group to study: due reviews first, then new words. */
export function buildStudyQueue(
  dueItems: StudyItem[],
  newWords: Word[],
  nowMs: number,
): StudyItem[] {
  const now = toTimestamp(nowMs);
  const newItems = newWords.map((word) => ({ word, card: createCard(word, now) }));
  return dueItems.concat(newItems).slice(0, STUDY_GROUP_SIZE);
}

const SECONDS_PER_REVIEW = 8;
const SECONDS_PER_NEW_WORD = 18;

export function estimateStudyMinutes(reviewCount: number, newCount: number): number {
  return Math.ceil((reviewCount * SECONDS_PER_REVIEW + newCount * SECONDS_PER_NEW_WORD) / 60);
}
