import { splitExampleSentence } from './exampleSentence';

test.each([
  ['約束', 'やくそく', '会う約束があります。', '約束'],
  ['食べる', 'たべる', 'うどんを食べました。', '食べ'],
  ['勉強する', 'べんきょうする', '毎日勉強します。', '勉強'],
  ['私', 'わたし', 'わたしは学生です。', 'わたし'],
  [null, '～ばかり', 'ゲームばかりしています。', 'ばかり'],
  [null, 'ある', 'あそこに本があります。', ''],
])('%s (%s) in %s marks "%s"', (kanji, kana, sentence, expected) => {
  expect(splitExampleSentence(sentence, { kanji, kana }).match).toBe(expected);
});

test('the parts keep the whole sentence', () => {
  const parts = splitExampleSentence('白い猫です。', { kanji: '猫', kana: 'ねこ' });

  expect(parts).toEqual({ before: '白い', match: '猫', after: 'です。' });
});
