import fc from 'fast-check';

import { createSeededRandom } from '../../dev/fakes/random';
import { buildWord, buildWords } from '../../dev/testing/builders';
import type { RoundWords } from './practicePool';
import {
  buildChallengeQuestion,
  buildMatchingGrid,
  buildSpellingQueue,
  calculateChallengeScore,
  findTypedSynonym,
  getChoiceText,
} from './practiceQuestions';
import { getHeadword, type StudyWord } from './studyWord';
import { hasConflict } from './wordConflicts';

const discussion = buildWord({ kanji: '議論', kana: 'ぎろん', meaningZh: '议论，讨论，争论' });
const dispute = buildWord({ kanji: '論争', kana: 'ろんそう', meaningZh: '争论，争辩' });

function buildRound(poolWords: StudyWord[], overrides: Partial<RoundWords> = {}): RoundWords {
  return { poolWords, paddingWords: [], bookWords: [], ...overrides };
}

function listGridHeadwords(round: RoundWords) {
  return buildMatchingGrid(round, createSeededRandom())
    .map(({ word }) => getHeadword(word))
    .sort();
}

function listOptionHeadwords(round: RoundWords) {
  return buildChallengeQuestion(round, 0, createSeededRandom()).options.map(getHeadword).sort();
}

describe('hasConflict', () => {
  test.each([
    ['a sense', discussion, dispute],
    ['a sense except for 的', { kana: 'あらた', meaningZh: '新' }, { meaningZh: '新的' }],
    [
      'a sense except for a note',
      { kana: 'つま', meaningZh: '（谦称）妻子' },
      { meaningZh: '妻子' },
    ],
    [
      'kanji',
      { kanji: '上手', kana: 'じょうず' },
      { kanji: '上手', kana: 'うわて', meaningZh: '上游' },
    ],
    [
      'a reading that is one headword',
      { kana: 'かく' },
      { kanji: '書く', kana: 'かく', meaningZh: '写' },
    ],
    [
      'a reading by which one is asked',
      { kanji: '科学', kana: 'かがく', meaningZh: '科学' },
      { kanji: '化学', kana: 'かがく', meaningZh: '化学' },
    ],
    [
      'a pattern variant',
      { kana: '～くらい/ぐらい' },
      { kana: '～ぐらい[程度]', meaningZh: '程度' },
    ],
  ])('words that share %s conflict', (_name, first, second) => {
    expect(hasConflict(buildWord(first), buildWord(second))).toBe(true);
  });

  test('homophones with their own kanji do not conflict', () => {
    const bridge = buildWord({ kanji: '橋', kana: 'はし', meaningZh: '桥' });
    const chopsticks = buildWord({ kanji: '箸', kana: 'はし', meaningZh: '筷子' });

    expect(hasConflict(bridge, chopsticks)).toBe(false);
  });
});

describe('buildMatchingGrid', () => {
  test('a conflicting word is replaced by the next word of the pool', () => {
    expect(listGridHeadwords(buildRound([discussion, dispute, ...buildWords(6)]))).toEqual([
      '単語1',
      '単語2',
      '単語3',
      '単語4',
      '単語5',
      '議論',
    ]);
  });

  test('a short pool is padded to 6 pairs', () => {
    expect(listGridHeadwords(buildRound([dispute], { paddingWords: buildWords(9) }))).toEqual([
      '単語1',
      '単語2',
      '単語3',
      '単語4',
      '単語5',
      '論争',
    ]);
  });

  test('six words with one conflict give 5 pairs', () => {
    expect(listGridHeadwords(buildRound([discussion, dispute, ...buildWords(4)]))).toHaveLength(5);
  });
});

describe('buildChallengeQuestion', () => {
  test('a pool without 4 compatible words takes distractors from the book', () => {
    const round = buildRound([discussion, dispute, ...buildWords(2)], { bookWords: buildWords(3) });

    expect(listOptionHeadwords(round)).toEqual(['単語1', '単語2', '単語3', '議論']);
  });

  test('distractors share the part of speech of the word', () => {
    const round = buildRound([
      buildWord({ kana: 'いく', meaningZh: '去', pos: '一类动词·自动' }),
      ...buildWords(20),
      buildWord({ kana: 'くる', meaningZh: '来', pos: '三类动词' }),
      buildWord({ kana: 'のむ', meaningZh: '喝', pos: '一类动词·他动' }),
      buildWord({ kana: 'みる', meaningZh: '看', pos: '二类动词·他动' }),
    ]);

    expect(listOptionHeadwords(round)).toEqual(['いく', 'くる', 'のむ', 'みる']);
  });

  test('a near-synonym is not a distractor while other words remain', () => {
    const poolWords = [
      buildWord({ kana: 'おもいきる', meaningZh: '彻底放弃' }),
      buildWord({ kana: 'あきらめる', meaningZh: '放弃' }),
    ];

    expect(listOptionHeadwords(buildRound(poolWords, { bookWords: buildWords(3) }))).toEqual([
      'おもいきる',
      '単語1',
      '単語2',
      '単語3',
    ]);
  });

  test('a word repeats only after the pool and its padding', () => {
    const round = buildRound([dispute], { paddingWords: buildWords(3) });

    const headwords = [0, 1, 2, 3, 4].map((index) =>
      getHeadword(buildChallengeQuestion(round, index, createSeededRandom()).word),
    );

    expect(headwords).toEqual(['論争', '単語1', '単語2', '単語3', '論争']);
  });
});

describe('for any pool', () => {
  // The small alphabets make shared senses and written forms frequent.
  const wordFields = fc.record({
    kanji: fc.constantFrom(...'山川田人口目耳手'),
    meaningZh: fc
      .uniqueArray(fc.constantFrom(...'甲乙丙丁戊己庚辛壬癸子丑'), { minLength: 1, maxLength: 3 })
      .map((senses) => senses.join('；')),
    pos: fc.constantFrom('名词', '一类动词'),
  });
  const rounds = fc
    .array(wordFields, { minLength: 4, maxLength: 40, size: 'max' })
    .map((fields) => {
      const words = fields.map((field, index) => buildWord({ ...field, id: `word-${index}` }));
      return buildRound(words.slice(0, 8), { paddingWords: words.slice(8, 12), bookWords: words });
    });
  const seeds = fc.integer({ min: 1, max: 1_000_000 });
  const parameters = { seed: 20_270_108, numRuns: 300 };

  function countCorrectOptions(word: StudyWord, options: StudyWord[]) {
    const senses = word.meaningZh.split('；');
    return options.filter(
      (option) =>
        option.kanji === word.kanji || senses.some((sense) => option.meaningZh.includes(sense)),
    ).length;
  }

  test('a question has exactly one correct option', () => {
    fc.assert(
      fc.property(rounds, fc.nat(50), seeds, (round, questionIndex, seed) => {
        const { word, options } = buildChallengeQuestion(
          round,
          questionIndex,
          createSeededRandom(seed),
        );
        expect(countCorrectOptions(word, options)).toBe(1);
      }),
      parameters,
    );
  });

  test('each word of a grid has exactly one correct meaning', () => {
    fc.assert(
      fc.property(rounds, seeds, (round, seed) => {
        const rows = buildMatchingGrid(round, createSeededRandom(seed));
        const meanings = rows.map((row) => row.meaning);
        expect(new Set(rows.map(({ word }) => countCorrectOptions(word, meanings)))).toEqual(
          new Set([1]),
        );
      }),
      parameters,
    );
  });
});

describe('spelling', () => {
  test('a round has 10 words', () => {
    expect(buildSpellingQueue(buildRound(buildWords(11)))).toHaveLength(10);
  });

  test('a grammar pattern that is not plain kana is skipped', () => {
    expect(buildSpellingQueue(buildRound([buildWord({ kana: '～に関わる' }), dispute]))).toEqual([
      dispute,
    ]);
  });

  test('another word of the pool with the same sense is a synonym', () => {
    expect(findTypedSynonym('ronsou', discussion, buildRound([discussion, dispute]))).toBe(dispute);
  });

  test('a word of the pool with another sense is not a synonym', () => {
    expect(
      findTypedSynonym('ねこ', discussion, buildRound([discussion, buildWord()])),
    ).toBeUndefined();
  });
});

test.each([
  [150, 150],
  [151, 150],
])('%i correct answers score %i', (correctCount, expectedScore) => {
  expect(calculateChallengeScore(correctCount)).toBe(expectedScore);
});

test.each([
  ['盛装；穿着华丽的衣服；讲究（穿戴）', '盛装；穿着华丽的衣服'],
  ['（东西；人；车辆等）整整齐齐地排成一列', '（东西；人；车辆等）整整齐齐地排成一列'],
  ['可以……\n表示许可', '可以……'],
])('the choice text of %j is %s', (meaningZh, expectedText) => {
  expect(getChoiceText(buildWord({ meaningZh }))).toBe(expectedText);
});
