import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { buildAttemptRecords, buildPaper } from '../../../dev/testing/paperBuilders';
import {
  confirmSectionEnd,
  openPaper,
  startNextSection,
  startPaper,
  switchAccount,
} from '../../../dev/testing/paperSteps';
import { advanceTime, pressButton, pressTab } from '../../../dev/testing/renderApp';

const paper = buildPaper();
const records = buildAttemptRecords(paper, [
  { q1: 0, q2: 2, q3: 0 },
  { q1: 0, q2: 0, q3: 0, q4: 0 },
]);

async function openResult(setup: Parameters<typeof openPaper>[0] = {}) {
  const services = await openPaper({ ...records, ...setup });
  await pressButton(/答对 2 \/ 4 题/);
  return services;
}

function listQuestionHeadings() {
  return screen.getAllByRole('heading', { name: /第 \d 题/ }).map(({ props }) => props.children);
}

beforeEach(startFakeTime);

test('each section has its score', async () => {
  await openResult();

  expect(screen.getByLabelText('词汇 1 / 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('阅读 1 / 2')).toBeOnTheScreen();
});

test.each(['答错 1 题', '未答 1 题', '用时 11 分钟'])('the summary shows %s', async (label) => {
  await openResult();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('every question is listed', async () => {
  await openResult();

  expect(listQuestionHeadings()).toEqual([
    '词汇 第 1 题',
    '词汇 第 2 题',
    '阅读 第 1 题',
    '阅读 第 2 题',
  ]);
});

test('the filter keeps wrong and unanswered questions', async () => {
  await openResult();

  await pressTab('只看错题 2');

  expect(listQuestionHeadings()).toEqual(['词汇 第 2 题', '阅读 第 2 题']);
});

test('a wrong question has the chosen answer, the correct answer and the explanation', async () => {
  await openResult();

  await pressTab('只看错题 2');

  expect(screen.getByLabelText('你的答案：う')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('正确答案：あ')).toHaveLength(2);
  expect(screen.getByText('解析2')).toBeOnTheScreen();
});

test.each(['全部 4', '只看错题 2'])('a shared passage appears once under %s', async (tabName) => {
  await openResult();

  await pressTab(tabName);

  expect(screen.getAllByText('これは本文です。')).toHaveLength(1);
});

test('an earlier attempt opens from the result', async () => {
  await openResult();

  await pressButton('历次成绩');
  await pressButton(/答对 4 \/ 4 题/);

  expect(screen.getByText('1 月 6 日 09:00 交卷')).toBeOnTheScreen();
});

test('the filter says when no question is wrong', async () => {
  await openPaper(records);
  await pressButton(/答对 4 \/ 4 题/);

  await pressTab('只看错题 0');

  expect(screen.getByText('全部答对，没有错题')).toBeOnTheScreen();
});

test('a changed paper keeps the submitted total and shows a notice', async () => {
  await openResult({ paper: buildPaper({ sections: paper.sections.slice(0, 1) }) });

  expect(screen.getByRole('heading', { name: '答对 2 / 4 题' })).toBeOnTheScreen();
  expect(screen.getByText('试卷内容有更新')).toBeOnTheScreen();
});

test('the result locks when the membership expires', async () => {
  await openResult({ expiresAt: '2027-01-08T01:00:02.000Z' });

  await advanceTime(2000);

  expect(screen.getByText('这是会员试卷')).toBeOnTheScreen();
});

test('going back from a new result offers another attempt', async () => {
  await startPaper();
  await startNextSection();
  await confirmSectionEnd();

  await pressButton('返回');

  expect(screen.getByRole('button', { name: '再做一次' })).toBeOnTheScreen();
});

test('a result that a change of account has erased is reported as missing', async () => {
  const services = await openResult();

  await switchAccount(services);

  expect(screen.getByText('找不到这次成绩')).toBeOnTheScreen();
});
