import { convertToRomaji, normalizeKana, splitMorae } from './kana';

test.each([
  ['ネコ', 'ねこ'],
  ['ﾍﾟｰｼﾞ', 'ぺーじ'],
  ['～ば かり', 'ばかり'],
  ['か゛っこう', 'がっこう'],
])('%s normalises to %s', (text, expected) => {
  expect(normalizeKana(text)).toBe(expected);
});

test.each([
  ['がっこう', 'gakkou'],
  ['コーヒー', 'koohii'],
  ['フォーク', 'fooku'],
  ['パーティー', 'paatii'],
  ['こんにちは', 'konnichiwa'],
  ['こんにち', 'konnichi'],
  ['こんばん', 'konban'],
  ['こんや', "kon'ya"],
  ['こんにゃく', 'konnyaku'],
  ['～ばかり', null],
])('the romaji of %s is %s', (kana, expected) => {
  expect(convertToRomaji(kana)).toBe(expected);
});

test('a small ょ joins its mora, while っ and ー are their own', () => {
  expect(splitMorae('しょっぱーい')).toEqual(['しょ', 'っ', 'ぱ', 'ー', 'い']);
});
