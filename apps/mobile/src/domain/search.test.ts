import { buildWord } from '../../dev/testing/builders';
import type { Word } from '../api/generated/types.gen';
import { buildSearchIndex, searchEntries } from './search';
import { getHeadword } from './studyWord';

const economy = { kanji: '経済', kana: 'けいざい', meaningZh: '节省；合算', searchKey: '经济' };
const coffee = buildWord({ kana: 'コーヒー', meaningZh: '咖啡' });

function searchHeadwords(words: Word[], query: string) {
  return searchEntries(buildSearchIndex(words), query).map((entry) => getHeadword(entry.words[0]));
}

test.each(['経済', 'けいざい', 'ケイザイ', 'keizai', 'KEIZ', '合算', '经济', ' 経 '])(
  '"%s" finds 経済',
  (query) => {
    expect(searchHeadwords([coffee, buildWord(economy)], query)).toEqual(['経済']);
  },
);

test.each(['こーひー', 'ｺｰﾋｰ', 'ko-hi-', 'koohii'])('"%s" finds コーヒー', (query) => {
  expect(searchHeadwords([coffee, buildWord(economy)], query)).toEqual(['コーヒー']);
});

test.each([
  ['tsuzuku', 'つづく'],
  ['chijimu', 'ちぢむ'],
  ['konnichiwa', 'こんにちは'],
  ['paatii', 'パーティー'],
  ['shutchou', 'しゅっちょう'],
  ['shimbun', 'しんぶん'],
  ['gakkō', 'がっこう'],
  ['kōhii', 'コーヒー'],
  ['べんきょうする', 'べんきょう'],
])('"%s" finds %s', (query, kana) => {
  expect(searchHeadwords([buildWord({ kana })], query)).toEqual([kana]);
});

test.each(['', ' ', '|', '.*', '；'])('"%s" finds nothing', (query) => {
  expect(searchHeadwords([buildWord(economy)], query)).toEqual([]);
});

test('exact matches precede prefix matches, which precede the rest', () => {
  const words = ['日本', '本屋', '本'].map((kanji) => buildWord({ kanji }));

  expect(searchHeadwords(words, '本')).toEqual(['本', '本屋', '日本']);
});

test('one sense of several is an exact match', () => {
  const saving = buildWord({ kanji: '節約', meaningZh: '节省开支' });

  expect(searchHeadwords([saving, buildWord(economy)], '节省')).toEqual(['経済', '節約']);
});

describe('a word in two books', () => {
  const copies = [
    buildWord(economy),
    buildWord({ ...economy, bookId: 'other', meaningZh: '财政' }),
  ];

  test('is one result', () => {
    expect(searchHeadwords(copies, '経済')).toEqual(['経済']);
  });

  test("is found by the second book's meaning", () => {
    expect(searchHeadwords(copies, '财政')).toEqual(['経済']);
  });
});
