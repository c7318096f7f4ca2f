import { screen } from '@testing-library/react-native';

import { buildBook, buildCustomWord, buildWord, buildWords } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { buildPracticeSetup, openPracticeHub } from '../../../dev/testing/practiceSteps';
import { pressButton, pressTab } from '../../../dev/testing/renderApp';

const notDue = { dueAt: '2027-01-09T01:00:00.000Z' };

beforeEach(startFakeTime);

test('the sources show the learned words of the active book and the due words', async () => {
  await openPracticeHub({
    ...buildPracticeSetup(buildWords(6), [notDue, notDue]),
    customWords: [buildCustomWord()],
  });

  expect(screen.getByRole('tab', { name: '已学单词 6' })).toBeSelected();
  expect(screen.getByRole('tab', { name: '待复习 5' })).not.toBeSelected();
});

test('without a book, the minimum links to the Library', async () => {
  await openPracticeHub();
  expect(screen.getByText('请先学习至少 4 个单词')).toBeOnTheScreen();

  await pressButton('选词书');

  expect(screen.getByRole('tab', { name: '词库' })).toBeSelected();
});

test('five words are enough for every mode but Matching', async () => {
  await openPracticeHub(buildPracticeSetup(buildWords(5)));

  expect(screen.getByText('请先学习至少 6 个单词')).toBeOnTheScreen();
  expect(screen.getByRole('button', { disabled: true })).toHaveTextContent(/^配对/);
});

test('the minimum links to a study session', async () => {
  await openPracticeHub(buildPracticeSetup(buildWords(3)));

  await pressButton('去学习');

  expect(screen.getByRole('button', { name: '显示答案' })).toBeOnTheScreen();
});

test("with today's goal reached, the minimum links to the book's goal", async () => {
  const studiedToday = Array(5).fill({ ...notDue, introducedOn: '2027-01-08' });
  await openPracticeHub({
    ...buildPracticeSetup(buildWords(5), studiedToday),
    books: [buildBook(buildWords(10))],
    settings: { activeBookId: 'test-book', dailyNewGoal: 5 },
  });

  await pressButton('加新词');

  expect(screen.getByRole('button', { name: '增加每日新词' })).toBeOnTheScreen();
});

test('with nothing due, the due source shows the next review and disables the modes', async () => {
  await openPracticeHub(buildPracticeSetup(buildWords(6), Array(6).fill(notDue)));

  await pressTab('待复习 0');

  expect(screen.getByText('下一次复习：明天')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(4);
});

test('a pool of grammar patterns with kanji disables Spelling', async () => {
  const patterns = [...'一二三四'].map((numeral) => buildWord({ kana: `～に${numeral}～` }));
  await openPracticeHub(buildPracticeSetup(patterns));

  expect(screen.getByRole('button', { name: /句型不能拼写/ })).toBeDisabled();
});

test('a locked active book is named as the cause, not the minimum', async () => {
  const words = buildWords(6);
  await openPracticeHub({
    ...buildPracticeSetup(words),
    books: [buildBook(words, { premium: true })],
  });

  expect(screen.getByText('当前词书需要会员')).toBeOnTheScreen();
  expect(screen.queryByText(/请先学习/)).toBeNull();
});
