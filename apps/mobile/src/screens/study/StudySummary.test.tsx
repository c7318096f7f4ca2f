import { screen } from '@testing-library/react-native';

import { buildBook, buildCard, buildWords } from '../../../dev/testing/builders';
import { getSampleWord, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { pressAfterDelay, pressButton } from '../../../dev/testing/renderApp';
import { gradeCard, startStudy } from '../../../dev/testing/studySteps';
import { selectCards } from '../../store/records/recordSelectors';

const cat = getSampleWord('猫');

async function answerOneOfTwoCorrectly() {
  await startStudy({ cards: [buildCard(cat), buildCard(getSampleWord('学校'))] });
  await gradeCard('认识');
  await gradeCard('不认识');
}

async function leaveBacklogAfterOneAnswer() {
  const words = buildWords(120);
  await startStudy({ books: [buildBook(words)], cards: words.map((word) => buildCard(word)) });
  await gradeCard('认识');
  await pressButton('关闭');
}

beforeEach(startFakeTime);

test('shows the accuracy', async () => {
  await answerOneOfTwoCorrectly();

  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('lists the next due times, soonest first', async () => {
  await answerOneOfTwoCorrectly();

  const dueTimes = screen.getAllByText(/^\d+ (分钟|小时)后$/).map((text) => text.props.children);

  expect(dueTimes).toEqual(['5 分钟后', '12 小时后']);
});

test('leaving early shows the Summary with the remaining count', async () => {
  await leaveBacklogAfterOneAnswer();

  expect(screen.getByText('今天还剩 119 个')).toBeOnTheScreen();
});

test('the next group takes 50 cards of a backlog', async () => {
  await leaveBacklogAfterOneAnswer();

  await pressAfterDelay('再来一组');

  expect(screen.getByText('0 / 50')).toBeOnTheScreen();
});

test('undo restores the card that the last answer mastered', async () => {
  const services = await startStudy({ cards: [buildCard(cat, { stage: 8 })] });
  await gradeCard('认识');

  await pressButton('撤销上一个回答');

  expect(selectCards(await readStoredState(services))).toMatchObject([
    { stage: 8, state: 'review', dueAt: '2027-01-08T00:00:00.000Z' },
  ]);
});

test('Home shows the new counts after the Summary', async () => {
  await answerOneOfTwoCorrectly();

  await pressAfterDelay('完成');

  expect(screen.getByText('连续 1 天')).toBeOnTheScreen();
});

test('a double tap on the last grade does not close the Summary', async () => {
  await answerOneOfTwoCorrectly();

  await pressButton('完成');

  expect(screen.getByText('正确率')).toBeOnTheScreen();
});
