import { act, screen } from '@testing-library/react-native';

import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { buildAttemptRecords, buildPaper } from '../../../dev/testing/paperBuilders';
import {
  chooseOption,
  leaveSection,
  openPaper,
  openPaperList,
  startNextSection,
  startPaper,
} from '../../../dev/testing/paperSteps';
import { advanceTime, pressButton, restartApp, suspendApp } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/time';

beforeEach(startFakeTime);

test('each section shows its question count and time', async () => {
  await openPaper();

  expect(screen.getByText('2 题 · 5 分钟')).toBeOnTheScreen();
  expect(screen.getByText('2 题 · 10 分钟')).toBeOnTheScreen();
});

test('earlier attempts are listed newest first, with the best one marked', async () => {
  await openPaper(buildAttemptRecords(buildPaper(), [{ q1: 0 }, { q1: 0, q2: 0 }]));

  const rows = screen.getAllByRole('button', { name: /答对/ });
  expect(rows[0]).toHaveTextContent('答对 1 / 4 题1 月 7 日 09:00');
  expect(rows[1]).toHaveTextContent('答对 2 / 4 题1 月 6 日 09:00最佳');
});

test('continuing a draft keeps its deadline', async () => {
  const services = await startPaper();
  await leaveSection();
  await suspendApp(services, 2 * MINUTE_MS);

  await pressButton('继续作答');

  expect(screen.getByLabelText('剩余时间 03:00')).toBeOnTheScreen();
});

test('discarding removes the draft', async () => {
  const services = await startPaper();
  await leaveSection();

  await pressButton('放弃作答');
  await pressButton('确认放弃');

  expect((await readStoredState(services)).papers.drafts).toEqual([]);
});

test('a draft is submitted when its time runs out after the learner has left', async () => {
  const services = await startPaper();
  await chooseOption('あ');
  await startNextSection();
  await leaveSection();

  await suspendApp(services, 10 * MINUTE_MS);
  await advanceTime(500);

  expect(screen.getByText('答对 1 / 4 题')).toBeOnTheScreen();
});

test('a skeleton shows while the paper downloads', async () => {
  const services = await openPaperList();
  services.inMemoryServer.setFaults({ latencyMs: 5000 });

  await pressButton(/测试卷/);

  expect(screen.getAllByLabelText('正在加载')[0]).toBeOnTheScreen();
});

test('an uncached paper waits for a connection and then downloads', async () => {
  const services = await openPaperList();
  await act(async () => services.network.setOnline(false));
  await pressButton(/测试卷/);
  expect(screen.getByText('联网后即可下载')).toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));
  await advanceTime(0);

  expect(screen.getByRole('button', { name: '开始作答' })).toBeOnTheScreen();
});

test('an opened paper starts offline after a restart', async () => {
  const services = await openPaper();
  services.inMemoryServer.setOnline(false);
  await restartApp(services);

  await pressButton(/JLPT 试卷/);
  await pressButton(/测试卷/);
  await pressButton('开始作答');

  expect(screen.getByText('問題1')).toBeOnTheScreen();
});

test('a paper that cannot be stored reports the full disk', async () => {
  const services = await openPaperList();
  services.cacheStorage.writeError = new Error('disk full');

  await pressButton(/测试卷/);

  expect(screen.getByText('手机存储空间不足，请清理后重试')).toBeOnTheScreen();
});

test('a paper without a draft is replaced by its republished version', async () => {
  const services = await openPaper();
  await pressButton('返回');
  services.inMemoryServer.publishPaper(buildPaper({ title: '测试卷（修订）' }));

  await pressButton(/测试卷/);

  expect(screen.getByRole('heading', { name: '测试卷（修订）' })).toBeOnTheScreen();
});
