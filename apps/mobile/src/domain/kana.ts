import { toHiragana, toKatakana, toRomaji } from 'wanakana';

export const KANA_PATTERN = /[ぁ-ゖァ-ヺ]/;
const PLAIN_KANA_PATTERN = /^[ぁ-ゖゝゞァ-ヺーヽヾ・]+$/;
const KATAKANA_TO_HIRAGANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

export function isPlainKana(text: string): boolean {
  return PLAIN_KANA_PATTERN.test(text);
}

/** Changes nothing but katakana, so ー stays and every index keeps its character. */
export function convertKatakana(text: string): string {
  return text.replace(/[ァ-ヶヽヾ]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** Unifies character widths, converts katakana to hiragana, and drops spaces and tildes. */
export function normalizeKana(text: string): string {
  // NFKC expands a standalone ゛ to a space and a combining mark; the second pass composes it.
  const compactText = text.normalize('NFKC').replace(/[\s~〜]/g, '');
  return convertKatakana(compactText.normalize('NFKC'));
}

/**
 * The hiragana that `input` can stand for. Romaji is ambiguous: `nn` is ん plus the start of the
 * next syllable in Hepburn (onna), and ん alone on a Japanese keyboard (onnna).
 */
export function listKanaReadings(input: string): string[] {
  const text = normalizeKana(input).toLowerCase();
  const options = { convertLongVowelMark: false };
  const hepburnReading = toHiragana(text, options);
  const keyboardReading = toHiragana(toHiragana(text, { ...options, IMEMode: true }), options);
  return [...new Set([hepburnReading, keyboardReading])];
}

/** Sounds that wanakana would spell kana by kana, such as フォーク as fuooku. */
const ROMAJI_OVERRIDES = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  ってぃ: 'tti',
  でぃ: 'di',
  でゅ: 'dyu',
  とぅ: 'tu',
  うぃ: 'wi',
  んうぃ: "n'wi",
  うぇ: 'we',
  うぉ: 'wo',
  '・': ' ',
};

/** Words that end in the particle は, which is pronounced wa. */
const FINAL_PARTICLE_PATTERN = /(こんにち|こんばん|また|あるい|じつ|もしく|[でてにと])は$/;

/** Null for a grammar pattern. wanakana expands ー to a vowel only in katakana. */
export function convertToRomaji(kana: string): string | null {
  if (!isPlainKana(kana)) {
    return null;
  }
  const pronunciation = toKatakana(kana.replace(FINAL_PARTICLE_PATTERN, '$1わ'));
  return toRomaji(pronunciation, { customRomajiMapping: ROMAJI_OVERRIDES });
}

/** A small vowel or ゃ, ゅ, ょ belongs to the kana before it; っ, ん and ー are morae. */
export function splitMorae(kana: string): string[] {
  return kana.match(/[^・][ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ]?・?/g) ?? [];
}
