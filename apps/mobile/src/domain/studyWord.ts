import type { Card, CustomWord, Word } from '../api/generated/types.gen';

/** A book word or a custom word, in the one shape that study and practice use. */
export type StudyWord = Omit<Word, 'bookId'> & Pick<Card, 'bookId'> & { note?: string | null };

export interface StudyItem {
  word: StudyWord;
  card: Card;
}

export function convertCustomWord({ id, kanji, kana, meaningZh, note }: CustomWord): StudyWord {
  return {
    id,
    kanji,
    kana,
    meaningZh,
    note,
    bookId: null,
    pos: '',
    exampleJa: null,
    exampleZh: null,
    order: 0,
    lesson: null,
    pitchAccent: null,
    searchKey: null,
  };
}

type Spelling = Pick<Word, 'kanji' | 'kana'>;

export function getHeadword(word: Spelling): string {
  return word.kanji ?? word.kana;
}

/** Equal for the same word in different books; 上手/じょうず and 上手/うわて differ. */
export function getSpellingKey(word: Spelling): string {
  return `${getHeadword(word)}|${word.kana}`;
}

/** The first line of the meaning. A grammar point continues with its explanation. */
export function getGloss({ meaningZh }: Pick<Word, 'meaningZh'>): string {
  const lineEndIndex = meaningZh.indexOf('\n');
  return lineEndIndex === -1 ? meaningZh : meaningZh.slice(0, lineEndIndex);
}

export function getExplanation(word: Pick<Word, 'meaningZh'>): string {
  return word.meaningZh.slice(getGloss(word).length).trim();
}

export function splitSenses(word: Pick<Word, 'meaningZh'>): string[] {
  return getGloss(word)
    .replace(/[（(][^）)]*[）)]/g, '')
    .split(/[；;，,、。]/)
    .map((sense) => sense.trim())
    .filter((sense) => sense !== '');
}

/**
 * The word as a question about its meaning shows it. Kanji that spell a Chinese sense, as 図書館
 * spells 图书馆, would reveal the answer, so such a word is asked by its kana.
 */
export function getPromptText(word: StudyWord): string {
  const isCognate = splitSenses(word).some(
    (sense) => sense === word.kanji || sense === word.searchKey,
  );
  return isCognate ? word.kana : getHeadword(word);
}

/** The kana as pronounced: without notation, and with the particles ～は and ～へ as わ and え. */
export function getSpokenText(word: Spelling): string {
  return word.kana
    .replace(/～は(?![ぁ-ゖ])/g, 'わ')
    .replace(/～へ(?![ぁ-ゖ])/g, 'え')
    .replace(/[～〜~（）()]/g, '')
    .replace(/[／/＋+]/g, '、');
}
