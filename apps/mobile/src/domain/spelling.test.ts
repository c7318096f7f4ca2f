import { checkSpelling, isSpellable, previewKana } from './spelling';
import { describeMisspelling } from './spellingFeedback';

test.each([
  ['ネコ', 'ねこ'],
  ['ぺーじ', 'ページ'],
  ['ﾍﾟｰｼﾞ', 'ページ'],
  [' ね　こ ', 'ねこ'],
  ['ばかり', '～ばかり'],
  ['きれい', 'きれい（な）'],
  ['きれいな', 'きれい（な）'],
  ['てぃっしゅぺーぱー', 'ティッシュ・ペーパー'],
])('the kana %s spells %s', (input, expectedKana) => {
  expect(checkSpelling(input, expectedKana).isCorrect).toBe(true);
});

const ROMAJI_CASES = [
  ['hon', 'ほん'],
  ['honn', 'ほん'],
  ['banngou', 'ばんごう'],
  ['onna', 'おんな'],
  ['onnna', 'おんな'],
  ['tukue', 'つくえ'],
  ['tedukuri', 'てづくり'],
  ['NEKO', 'ねこ'],
  ['ｎｅｋｏ', 'ねこ'],
  ['kin’youbi', 'きんようび'],
  ['kinnyoubi', 'きんようび'],
  ['pe-ji', 'ぺーじ'],
];

test.each(ROMAJI_CASES)('the romaji %s spells %s', (input, expectedKana) => {
  expect(checkSpelling(input, expectedKana).isCorrect).toBe(true);
});

test.each([...ROMAJI_CASES, ['nek', 'ねk']])('the preview of %s is %s', (input, expectedKana) => {
  expect(previewKana(input)).toBe(expectedKana);
});

test.each([
  ['koohii', 'コーヒー'],
  ['konnichiwa', 'こんにちは'],
  ['tsuzuku', 'つづく'],
])('%s, the romaji on the card of %s, is correct', (input, expectedKana) => {
  expect(checkSpelling(input, expectedKana).isCorrect).toBe(true);
});

describe.each([
  ['ぺじ', 'ページ', 'longVowel', 'ペ 后面少了长音 ー'],
  ['おばあさん', 'おばさん', 'longVowel', '第 3 个假名 あ 是多余的'],
  ['おうきい', 'おおきい', 'longVowel', '第 2 个假名是长音 お'],
  ['こうひー', 'コーヒー', 'longVowel', '第 2 个假名是长音 ー'],
  ['きて', 'きって', 'sokuon', 'き 后面少了促音 っ'],
  ['がくこう', 'がっこう', 'sokuon', '第 2 个假名是促音 っ'],
  ['かっこう', 'がっこう', 'voicing', '第 1 个假名是浊音 が'],
  ['さんぼ', 'さんぽ', 'voicing', '第 3 个假名是半浊音 ぽ'],
  ['わだし', 'わたし', 'voicing', '第 2 个假名是清音 た'],
  ['びよういん', 'びょういん', 'smallKana', '第 2 个假名是小写的 ょ'],
  ['びょういん', 'びよういん', 'smallKana', '第 2 个假名是大写的 よ'],
  ['みな', 'みんな', 'moraicNasal', 'み 后面少了拨音 ん'],
  ['kinyoubi', 'きんようび', 'moraicNasal', "ん 单独占一拍，罗马字写作 n'"],
])('%s for %s', (input, expectedKana, error, message) => {
  const result = checkSpelling(input, expectedKana);

  test(`is a ${error} error`, () => {
    expect(result).toMatchObject({ isCorrect: false, errors: [error] });
  });

  test(`is described as ${message}`, () => {
    expect(describeMisspelling(result).message).toBe(message);
  });
});

test('only the differing kana is marked', () => {
  expect(checkSpelling('びよういん', 'びょういん').edits).toEqual([
    { typed: 'よ', typedIndex: 1, expected: 'ょ', expectedIndex: 1, error: 'smallKana' },
  ]);
});

test.each([
  ['りょうこ', 'りょこう', '差一点：长音'],
  ['がこ', 'がっこう', '差一点：促音、长音'],
  ['たべす', 'たべる', '差一个假名'],
  ['いぬ', 'ねこ', '拼写不对'],
  ['せんせい', 'がっこう', '拼写不对'],
  ['', 'ねこ', '记一下这个词'],
])('"%s" for %s has the title %s', (input, expectedKana, title) => {
  expect(describeMisspelling(checkSpelling(input, expectedKana)).title).toBe(title);
});

test('pasted text is compared up to 60 kana', () => {
  expect(checkSpelling('ねこ'.repeat(500), 'ねこ').typedKana).toHaveLength(60);
});

test.each([
  ['～ばかり', true],
  ['コーヒー', true],
  ['～から～にかけて', false],
  ['～くらい/ぐらい', false],
  ['～に関わる', false],
  ['～', false],
])('isSpellable(%s) is %s', (kana, expected) => {
  expect(isSpellable(kana)).toBe(expected);
});
