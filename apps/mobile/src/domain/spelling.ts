import {
  convertKatakana,
  convertToRomaji,
  isPlainKana,
  listKanaReadings,
  normalizeKana,
} from './kana';
import { type KanaEdit, listKanaEdits, type ReadingError } from './kanaEdits';

/** Longer than any word; it bounds the alignment of pasted text. */
const MAX_COMPARED_LENGTH = 60;

/** An answer with more edits is another word, not a misreading. */
const MAX_DIAGNOSED_EDIT_COUNT = 2;

/** What Hepburn makes of an `nn` that was typed for ん alone, as in honn and kinnyoubi. */
const KEYBOARD_NN_PATTERN = /んん|んに[ゃゅょ]/;

export interface SpellingResult {
  isCorrect: boolean;
  /** The input in hiragana. */
  typedKana: string;
  /** The accepted spelling that is nearest to the input, in its own script. */
  expectedKana: string;
  edits: KanaEdit[];
  /** The classes of a near miss; empty for a correct answer and for an unrelated one. */
  errors: ReadingError[];
}

/** Drops the outer tildes, and gives きれい（な） with and without its optional part. */
function listAcceptedSpellings(kana: string): string[] {
  const text = kana.normalize('NFKC').replace(/^[~〜]|[~〜]$|[\s・]/g, '');
  return [text.replace(/\([^)]*\)/g, ''), text.replace(/[()]/g, '')];
}

/** False for a grammar pattern with kanji, variants or a gap inside it. */
export function isSpellable(kana: string): boolean {
  return listAcceptedSpellings(kana).every(isPlainKana);
}

/** Phone keyboards replace ' and - with typographic characters. */
function normalizeInput(input: string): string {
  const text = input.replace(/[‘’]/g, "'").replace(/[–—]/g, '-').replace(/[・·]/g, '');
  return normalizeKana(text).toLowerCase();
}

/** The likeliest reading of `input`. It ignores the answer, so that the preview gives no hint. */
export function previewKana(input: string): string {
  const readings = listKanaReadings(normalizeInput(input));
  return readings.find((reading) => !KEYBOARD_NN_PATTERN.test(reading)) ?? readings.at(-1) ?? '';
}

/** True when ん has merged with the next kana, as in きにょうび from kinyoubi. */
export function hasMergedNasal(typedKana: string, expectedKana: string): boolean {
  const expectedRomaji = convertToRomaji(expectedKana) ?? '';
  return (
    expectedRomaji.includes("'") && expectedRomaji.replace(/'/g, '') === convertToRomaji(typedKana)
  );
}

function listErrors(edits: KanaEdit[]): ReadingError[] {
  const errors = edits.flatMap((edit) => edit.error ?? []);
  const isNearMiss = errors.length === edits.length && edits.length <= MAX_DIAGNOSED_EDIT_COUNT;
  return isNearMiss ? [...new Set(errors)] : [];
}

function compareKana(reading: string, expectedKana: string): SpellingResult {
  const typedKana = reading.slice(0, MAX_COMPARED_LENGTH);
  const edits = listKanaEdits(typedKana, convertKatakana(expectedKana));
  return {
    isCorrect: edits.length === 0,
    typedKana,
    expectedKana,
    edits,
    errors: hasMergedNasal(typedKana, expectedKana) ? ['moraicNasal'] : listErrors(edits),
  };
}

/** `input` is kana of either script and width, or romaji. */
export function checkSpelling(input: string, expectedKana: string): SpellingResult {
  const text = normalizeInput(input);
  const readings = [...new Set([previewKana(input), ...listKanaReadings(text)])];
  return listAcceptedSpellings(expectedKana)
    .flatMap((spelling) =>
      // The romaji on the word's card, such as koohii for コーヒー, is always accepted.
      text === convertToRomaji(spelling)
        ? compareKana(convertKatakana(spelling), spelling)
        : readings.map((reading) => compareKana(reading, spelling)),
    )
    .reduce((nearest, result) => (result.edits.length < nearest.edits.length ? result : nearest));
}
