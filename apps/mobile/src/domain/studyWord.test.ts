import { buildWord } from '../../dev/testing/builders';
import { getPromptText, getSpokenText } from './studyWord';

test.each([
  ['きれい（な）', 'きれいな'],
  ['～は～です', 'わです'],
  ['～へ～', 'え'],
  ['～はずです', 'はずです'],
])('%s is spoken as %s', (kana, expectedText) => {
  expect(getSpokenText(buildWord({ kana }))).toBe(expectedText);
});

test.each([
  [{ kanji: '学校', kana: 'がっこう', meaningZh: '学校' }, 'がっこう'],
  [{ kanji: '図書館', kana: 'としょかん', searchKey: '图书馆', meaningZh: '图书馆' }, 'としょかん'],
  [{ kanji: '手紙', kana: 'てがみ', searchKey: '手纸', meaningZh: '信' }, '手紙'],
])('the prompt text of %j is %s', (fields, expectedText) => {
  expect(getPromptText(buildWord(fields))).toBe(expectedText);
});
