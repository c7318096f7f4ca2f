import type { Card, CustomWord, StudyLog, Word } from '../../src/api/generated/types.gen';
import { createCard } from '../../src/domain/scheduler';
import type { StudyWord } from '../../src/domain/studyWord';
import { toTimestamp } from '../../src/domain/time';
import { createRecordId } from '../../src/store/records/recordThunks';
import type { BookWithWords } from '../server/content';

/** Friday 2027-01-08 09:00 in Shanghai, the time zone of the tests. */
export const NOW_MS = Date.parse('2027-01-08T01:00:00.000Z');

export function buildWord(overrides: Partial<Word> = {}): Word {
  const { bookId = 'test-book', kanji = null, kana = 'ねこ' } = overrides;
  return {
    id: `${bookId}:${kanji ?? ''}${kana}`,
    bookId,
    kanji,
    kana,
    meaningZh: '猫',
    pos: '名词',
    order: 0,
    lesson: null,
    exampleJa: null,
    exampleZh: null,
    pitchAccent: null,
    searchKey: null,
    ...overrides,
  };
}

/** Distinct words 単語1, 単語2, … with the meanings 释义1, 释义2, … */
export function buildWords(wordCount: number, bookId = 'test-book'): Word[] {
  return Array.from({ length: wordCount }, (_, order) =>
    buildWord({
      bookId,
      order,
      kanji: `単語${order + 1}`,
      kana: 'たんご',
      meaningZh: `释义${order + 1}`,
    }),
  );
}

export function buildBook(words: Word[], overrides: Partial<BookWithWords> = {}): BookWithWords {
  return {
    id: words[0]?.bookId ?? 'test-book',
    title: '测试词书',
    category: 'jlpt',
    series: null,
    level: null,
    premium: false,
    description: '测试简介',
    attribution: '测试来源',
    words,
    ...overrides,
  };
}

/** A card that was first answered yesterday and has been due for an hour at `NOW_MS`. */
export function buildCard(
  word: Pick<StudyWord, 'id' | 'bookId'>,
  overrides: Partial<Card> = {},
): Card {
  const answeredAt = '2027-01-07T01:00:00.000Z';
  const { stage = 1 } = overrides;
  return {
    ...createCard(word, answeredAt),
    stage,
    state: stage >= 3 ? 'review' : 'learning',
    dueAt: '2027-01-08T00:00:00.000Z',
    correctCount: 1,
    introducedOn: '2027-01-07',
    lastAnsweredAt: answeredAt,
    ...overrides,
  };
}

export function buildCustomWord(overrides: Partial<CustomWord> = {}): CustomWord {
  return {
    id: createRecordId(),
    userId: null,
    kanji: null,
    kana: 'さくら',
    meaningZh: '樱花',
    note: null,
    deleted: false,
    createdAt: toTimestamp(NOW_MS),
    updatedAt: toTimestamp(NOW_MS),
    ...overrides,
  };
}

export function buildStudyLog(overrides: Partial<StudyLog> = {}): StudyLog {
  return {
    id: createRecordId(),
    date: '2027-01-08',
    kind: 'study',
    newCount: 0,
    reviewCount: 1,
    correct: 1,
    total: 1,
    minutes: 1,
    durationSeconds: 60,
    updatedAt: toTimestamp(NOW_MS),
    ...overrides,
  };
}
