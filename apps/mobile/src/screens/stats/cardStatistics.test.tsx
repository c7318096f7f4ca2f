import { screen } from '@testing-library/react-native';

import {
  buildBook,
  buildCard,
  buildCustomWord,
  buildWord,
  buildWords,
} from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { openStats } from '../../../dev/testing/statsSteps';
import type { Card } from '../../api/generated/types.gen';

const cardOverrides: Partial<Card>[] = [
  { stage: 0, dueAt: '2027-01-01T01:00:00.000Z' },
  { stage: 1, dueAt: '2027-01-08T01:30:00.000Z' },
  { stage: 2, dueAt: '2027-01-08T13:00:00.000Z' },
  { stage: 3, dueAt: '2027-01-09T01:00:00.000Z' },
  { stage: 6, dueAt: '2027-01-14T01:00:00.000Z' },
  { stage: 8, state: 'mastered' },
  { stage: 0, state: 'new' },
];
const words = buildWords(10);
const cards = words
  .slice(0, cardOverrides.length)
  .map((word, index) => buildCard(word, cardOverrides[index]));
const setup = { books: [buildBook(words)], settings: { activeBookId: 'test-book' }, cards };

function readLabels(pattern: RegExp) {
  return screen.getAllByLabelText(pattern).map((element) => element.props['aria-label']);
}

beforeEach(startFakeTime);

describe('card counts', () => {
  test('every word of the active book is in one state', async () => {
    await openStats(setup);

    expect(readLabels(/^(已掌握|巩固中|识记中|未学) /)).toEqual([
      '已掌握 1 个',
      '巩固中 2 个',
      '识记中 3 个',
      '未学 4 个',
    ]);
  });

  test('an unanswered custom word is new', async () => {
    await openStats({ customWords: [buildCustomWord()] });

    expect(screen.getByLabelText('未学 1 个')).toBeOnTheScreen();
  });

  test('the card of a removed word is not counted', async () => {
    await openStats({ ...setup, cards: [...cards, buildCard(buildWord({ kana: 'いぬ' }))] });

    expect(screen.getByText('已学 6 个')).toBeOnTheScreen();
  });
});

describe('forecast', () => {
  test('each of the 7 days from today has its due count', async () => {
    await openStats(setup);

    expect(readLabels(/复习 \d+ 个$/)).toEqual([
      '今天复习 3 个',
      '明天复习 1 个',
      '周日复习 0 个',
      '周一复习 0 个',
      '周二复习 0 个',
      '周三复习 0 个',
      '周四复习 1 个',
    ]);
  });

  test('the heading has the total of the 7 days', async () => {
    await openStats(setup);

    expect(screen.getByText('共 5 个')).toBeOnTheScreen();
  });

  test('the cards of a locked book are not due', async () => {
    await openStats({ ...setup, books: [buildBook(words, { premium: true })] });

    expect(screen.getByText('没有要复习的词')).toBeOnTheScreen();
  });
});
