import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { buildAttemptRecords, buildPaper } from '../../../dev/testing/paperBuilders';
import {
  chooseOption,
  leaveSection,
  openPaperList,
  startPaper,
} from '../../../dev/testing/paperSteps';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';

beforeEach(startFakeTime);

test('papers are grouped by level and year', async () => {
  await openPaperList();

  const headings = screen.getAllByRole('heading', { name: /年$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'N5 · 2027 年',
    'N5 · 2026 年',
    'N4 · 2026 年',
  ]);
});

test('a level tab lists only that level', async () => {
  await openPaperList();

  await pressTab('N4');

  expect(screen.getByRole('button', { name: /分钟/ })).toHaveTextContent(/N4 模拟卷/);
});

test('a level without papers says so', async () => {
  await openPaperList();

  await pressTab('N1');

  expect(screen.getByText('还没有 N1 试卷')).toBeOnTheScreen();
});

test.each([
  ['past', '1 月真题 · 4 题 · 15 分钟'],
  ['practice', '4 题 · 15 分钟'],
] as const)('the row of a %s paper shows %s', async (kind, expectedText) => {
  await openPaperList({ paper: buildPaper({ kind }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a row shows the best score of its attempts', async () => {
  await openPaperList(buildAttemptRecords(buildPaper(), [{ q1: 0 }, { q1: 0, q2: 0, q3: 0 }]));

  expect(screen.getByRole('button', { name: /测试卷/ })).toHaveTextContent(/3 \/ 4最佳成绩/);
});

test('a row shows the progress of its draft', async () => {
  await startPaper();
  await chooseOption('あ');

  await leaveSection();
  await pressButton('返回');

  expect(screen.getByRole('button', { name: /测试卷/ })).toHaveTextContent(/已答 1 \/ 4 题作答中/);
});

test("a free learner's tap opens the Paywall", async () => {
  await renderApp();
  await pressButton(/JLPT 试卷/);

  await pressButton(/N5 模拟卷/);

  expect(screen.getByText('开通言叶会员')).toBeOnTheScreen();
});

test('the rows lock when the membership expires', async () => {
  await openPaperList({ expiresAt: '2027-01-08T01:00:02.000Z' });
  expect(screen.queryByText('会员')).toBeNull();

  await advanceTime(2000);

  expect(screen.getAllByText('会员')).toHaveLength(3);
});

test('a skeleton shows while the catalog loads', async () => {
  const services = await renderApp();
  services.inMemoryServer.setFaults({ latencyMs: 5000 });

  await pressButton(/JLPT 试卷/);

  expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
});

test('an uncached catalog asks for a connection', async () => {
  const services = await renderApp();
  services.inMemoryServer.setOnline(false);

  await pressButton(/JLPT 试卷/);

  expect(screen.getByText('联网后即可下载')).toBeOnTheScreen();
});

test('a retry loads the catalog after a server error', async () => {
  const services = await renderApp();
  services.inMemoryServer.setFaults({ errorStatus: 500 });
  await pressButton(/JLPT 试卷/);
  await advanceTime(2000);
  expect(screen.getByText('试卷列表加载失败')).toBeOnTheScreen();

  services.inMemoryServer.setFaults({});
  await pressButton('重试');

  expect(screen.getByText('N5 模拟卷（一）')).toBeOnTheScreen();
});

test('the cached catalog is listed offline after a restart', async () => {
  const services = await openPaperList();
  services.inMemoryServer.setOnline(false);

  await restartApp(services);
  await pressButton(/JLPT 试卷/);

  expect(screen.getByText('测试卷')).toBeOnTheScreen();
});
