import { normalizeReading } from '../customWord';
import { isPlainKana } from '../kana';

/** A run of characters other than kana, then its reading in brackets. */
const ANNOTATION_PATTERN = /[^ぁ-ゖァ-ヴー・[\]]{1,40}\[([^[\]]{1,40})\]/g;
const WHOLE_WORD_PATTERN = /^([^[\]]{1,40})\[([^[\]]{1,40})\]$/;
/** Word lists print the pitch accent after the reading, as in ねこ①. */
const ACCENT_MARK_PATTERN = /[⓪①-⑨◎]/g;
const MAX_CELL_LENGTH = 200;

export interface Spelling {
  /** Empty for a word that is written in kana. */
  kanji: string;
  kana: string;
}

/** True if `kana` is no shorter than `kanji` and has the kana that `kanji` is written with. */
export function isPlausibleSpelling({ kanji, kana }: Spelling): boolean {
  const kanaRuns = kanji.split(/[^ぁ-ゖァ-ヴー]+/);
  return (
    kanji.length <= kana.length &&
    kana.startsWith(kanaRuns[0] ?? '') &&
    kana.endsWith(kanaRuns.at(-1) ?? '') &&
    kanaRuns.every((kanaRun) => kana.includes(kanaRun))
  );
}

/** Reads たべもの, 食[た]べ 物[もの] and 食べ物[たべもの]. Null if `cell` has no complete reading. */
export function parseSpelling(cell: string): Spelling | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeReading(cell.replace(ACCENT_MARK_PATTERN, ''));
  if (!text.includes('[')) {
    return isPlainKana(text) ? { kanji: '', kana: text } : null;
  }
  const kanji = text.replace(/\[[^[\]]*\]/g, '');
  const readings = [
    WHOLE_WORD_PATTERN.exec(text)?.[2] ?? '',
    text.replace(ANNOTATION_PATTERN, '$1'),
  ];
  const spellings = readings.filter(isPlainKana).map((kana) => ({ kanji, kana }));
  return spellings.find(isPlausibleSpelling) ?? null;
}

export function hasReading(cell = ''): boolean {
  return parseSpelling(cell) !== null;
}
