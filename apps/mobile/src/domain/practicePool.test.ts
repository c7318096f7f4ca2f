import { buildCard, buildWord, buildWords, NOW_MS } from '../../dev/testing/builders';
import type { Card } from '../api/generated/types.gen';
import { deferAnsweredWords, getModeStatus, sortPracticePool } from './practicePool';
import { getHeadword } from './studyWord';

function buildItem(kana: string, overrides: Partial<Card> = {}) {
  const word = buildWord({ kana });
  return { word, card: buildCard(word, overrides) };
}

test('a pool has the due words first, then the least recently answered', () => {
  const dueAt = '2027-02-01T00:00:00.000Z';
  const items = [
    buildItem('あ', { dueAt, lastAnsweredAt: '2027-01-06T00:00:00.000Z' }),
    buildItem('い', { dueAt, lastAnsweredAt: '2027-01-02T00:00:00.000Z' }),
    buildItem('う', { dueAt: '2027-01-08T00:00:00.000Z' }),
    buildItem('え', { dueAt: '2027-01-07T12:00:00.000Z' }),
  ];

  expect(sortPracticePool(items, NOW_MS).map(({ word }) => word.kana)).toEqual([...'えういあ']);
});

test('answered words move to the end, in the order of their last answer', () => {
  const answeredWordIds = [
    'test-book:単語1たんご',
    'test-book:単語2たんご',
    'test-book:単語1たんご',
  ];

  expect(deferAnsweredWords(buildWords(3), answeredWordIds).map(getHeadword)).toEqual([
    '単語3',
    '単語2',
    '単語1',
  ]);
});

test.each([
  ['Listening', 3, 'tooFewWords'],
  ['Listening', 4, 'available'],
  ['Matching', 5, 'tooFewWords'],
  ['Matching', 6, 'available'],
  ['Spelling', 3, 'tooFewWords'],
  ['Spelling', 4, 'available'],
  ['Challenge', 3, 'tooFewWords'],
  ['Challenge', 4, 'available'],
] as const)('%s with %i words is %s', (mode, wordCount, expectedStatus) => {
  expect(getModeStatus(mode, [buildItem('ねこ')], wordCount)).toBe(expectedStatus);
});
