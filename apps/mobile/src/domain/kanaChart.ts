import { toKatakana, toRomaji } from 'wanakana';

import { splitMorae } from './kana';

export type KanaScript = 'hiragana' | 'katakana';

export type KanaGroup = 'basic' | 'voiced' | 'contracted';

export type KanaCell = Record<KanaScript | 'romaji', string>;

const GAP = '＿';

const ROWS: Record<KanaGroup, string> = {
  basic:
    'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や＿ゆ＿よ らりるれろ わ＿＿＿を ん＿＿＿＿',
  voiced: 'がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ',
  contracted: [...'きしちにひみりぎじびぴ'].map((kana) => `${kana}ゃ${kana}ゅ${kana}ょ`).join(' '),
};

function createCell(hiragana: string): KanaCell | null {
  return hiragana === GAP
    ? null
    : { hiragana, katakana: toKatakana(hiragana), romaji: toRomaji(hiragana) };
}

/** One row per consonant and one column per vowel; null where modern Japanese has no kana. */
export function buildKanaRows(group: KanaGroup): (KanaCell | null)[][] {
  return ROWS[group].split(' ').map((row) => splitMorae(row).map(createCell));
}
