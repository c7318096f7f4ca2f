import { parseSpelling } from './furigana';

test.each([
  ['ｺｰﾋｰ', '', 'コーヒー'],
  ['ねこ①', '', 'ねこ'],
  ['漢字[かんじ]', '漢字', 'かんじ'],
  ['漢字［かんじ］', '漢字', 'かんじ'],
  ['食[た]べ物[もの]', '食べ物', 'たべもの'],
  ['食べる[たべる]', '食べる', 'たべる'],
  ['お 茶[ちゃ]', 'お茶', 'おちゃ'],
  ['お茶[おちゃ]', 'お茶', 'おちゃ'],
  ['お 顔[かお]', 'お顔', 'おかお'],
  ['お塩[しお]', 'お塩', 'おしお'],
])('%s is %j read as %s', (cell, kanji, kana) => {
  expect(parseSpelling(cell)).toEqual({ kanji, kana });
});

test.each(['漢字', '食[た]べ物', '静か[な]', '元気[な]', '猫[neko]', ''])(
  '%j has no complete reading',
  (cell) => {
    expect(parseSpelling(cell)).toBeNull();
  },
);
