import { toKatakana } from 'wanakana';

import type { CustomWord } from '../api/generated/types.gen';
import { isPlainKana, listKanaReadings } from './kana';
import { getSpellingKey } from './studyWord';

/** In the order of the columns of an export. */
export const WORD_FIELDS = ['kanji', 'kana', 'meaningZh', 'note'] as const;

export type WordField = (typeof WORD_FIELDS)[number];

export const WORD_FIELD_LABELS: Record<WordField, string> = {
  kanji: '汉字',
  kana: '假名',
  meaningZh: '释义',
  note: '笔记',
};

/** The fields as typed or pasted, before validation. */
export type WordDraft = Record<WordField, string>;

export type WordContent = Pick<CustomWord, WordField>;

export function createDraft(word?: WordContent): WordDraft {
  return {
    kanji: word?.kanji ?? '',
    kana: word?.kana ?? '',
    meaningZh: word?.meaningZh ?? '',
    note: word?.note ?? '',
  };
}

/** Kana and romaji go into the kana field, and any other text into the kanji field. */
export function createDraftFromQuery(query: string): WordDraft {
  const isReading = listKanaReadings(query).some(isPlainKana);
  return { ...createDraft(), [isReading ? 'kana' : 'kanji']: query };
}

/** The hiragana and katakana for complete romaji, for a learner without a Japanese keyboard. */
export function suggestKana(text: string): string[] {
  const readings = /[a-z]/i.test(text) ? listKanaReadings(text).filter(isPlainKana) : [];
  return readings.flatMap((reading) => [reading, toKatakana(reading)]);
}

/** Also removes zero-width characters, which copied text carries, and NUL, which the API rejects. */
export function trimText(text: string): string {
  return text.replace(/[\0\u200b\u200e\u200f\u2060\ufeff]/g, '').trim();
}

/** Widens half-width kana and removes spaces. Unlike `normalizeKana`, it keeps katakana. */
export function normalizeReading(text: string): string {
  return trimText(text).normalize('NFKC').replace(/\s/g, '').normalize('NFC');
}

function collapseSpaces(text: string): string {
  return trimText(text).replace(/\s+/g, ' ');
}

/** NFKC applies only to half-width kana, because it would also rewrite ～, （ and ℃. */
export function normalizeSpelling(text: string): string {
  return collapseSpaces(text).replace(/[･-ﾟ]+/g, (kana) => kana.normalize('NFKC'));
}

/** Each line becomes one sense, because a second line of `meaningZh` is a grammar explanation. */
export function normalizeMeaning(text: string): string {
  const lines = text.split('\n').map(collapseSpaces);
  return lines.filter((line) => line !== '').join('；');
}

/** Without kanji, only the meaning distinguishes homophones such as はし (桥) and はし (筷子). */
export function getDuplicateKey(word: WordContent): string {
  return word.kanji === null ? `${getSpellingKey(word)}|${word.meaningZh}` : getSpellingKey(word);
}

export function createTombstone(word: CustomWord): CustomWord {
  return { ...word, kanji: null, kana: '', meaningZh: '', note: null, deleted: true };
}
