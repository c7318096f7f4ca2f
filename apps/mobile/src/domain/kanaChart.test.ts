import { buildKanaRows } from './kanaChart';

test.each([
  ['basic', 46],
  ['voiced', 25],
  ['contracted', 33],
] as const)('the %s group has %i distinct kana', (group, expectedCount) => {
  const kana = buildKanaRows(group).flatMap((row) => row.flatMap((cell) => cell?.hiragana ?? []));

  expect(new Set(kana).size).toBe(expectedCount);
});

test.each([
  ['basic', 2, 'sa shi su se so'],
  ['basic', 3, 'ta chi tsu te to'],
  ['basic', 5, 'ha hi fu he ho'],
  ['basic', 7, 'ya - yu - yo'],
  ['basic', 9, 'wa - - - wo'],
  ['basic', 10, 'n - - - -'],
  ['voiced', 2, 'da ji zu de do'],
  ['contracted', 1, 'sha shu sho'],
  ['contracted', 8, 'ja ju jo'],
] as const)('%s row %i reads %s', (group, rowIndex, expected) => {
  const row = buildKanaRows(group)[rowIndex];

  expect(row?.map((cell) => cell?.romaji ?? '-').join(' ')).toBe(expected);
});

test('a cell has both scripts', () => {
  expect(buildKanaRows('contracted')[0]?.[0]).toEqual({
    hiragana: 'きゃ',
    katakana: 'キャ',
    romaji: 'kya',
  });
});
