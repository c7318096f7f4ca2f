import { act, screen } from '@testing-library/react-native';

import { buildBook, buildCard, buildStudyLog, buildWord } from '../../../dev/testing/builders';
import {
  createDevice,
  getSampleWord,
  listSampleWords,
  startFakeTime,
} from '../../../dev/testing/device';
import { expireSession, launchAsMember } from '../../../dev/testing/paperSteps';
import { advanceTime, launchApp, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { gradeCard, startStudy } from '../../../dev/testing/studySteps';

const settings = { activeBookId: 'jlpt-n5', dailyNewGoal: 5 };

function renderWithGoalReached(dueAt: string) {
  const cards = listSampleWords()
    .slice(0, 5)
    .map((word) => buildCard(word, { introducedOn: '2027-01-08', dueAt }));
  return renderApp({ settings, cards });
}

function renderWithExamOn(targetDate: string) {
  const bookPlans = [{ bookId: 'jlpt-n5', targetDate, startLesson: null, skipsKnownWords: false }];
  return renderApp({ settings: { ...settings, bookPlans } });
}

async function launchOfflineWithoutTheBook() {
  const { services } = await createDevice({ settings });
  services.cacheStorage.clear();
  services.network.setOnline(false);
  return launchApp(services);
}

beforeEach(startFakeTime);

test("shows today's reviews against the reviews that are still due", async () => {
  const cards = listSampleWords()
    .slice(0, 2)
    .map((word) => buildCard(word));

  await renderApp({ settings, cards, studyLogs: [buildStudyLog({ reviewCount: 3, total: 3 })] });

  expect(screen.getByLabelText('今日复习 3 / 5')).toBeOnTheScreen();
});

test('counts a word that was answered three times today once', async () => {
  const cards = [buildCard(getSampleWord('猫'), { lastAnsweredAt: '2027-01-07T16:00:00.000Z' })];

  await renderApp({ settings, cards, studyLogs: [buildStudyLog({ reviewCount: 3, total: 3 })] });

  expect(screen.getByText('今天学了 1 个词')).toBeOnTheScreen();
});

test('leaves today out of the remaining days once the goal is reached', async () => {
  await renderWithGoalReached('2027-01-10T00:00:00.000Z');

  expect(screen.getByText('预计 20 天学完')).toBeOnTheScreen();
});

test('reports an expired session', async () => {
  await expireSession(await launchAsMember());

  expect(screen.getByText('登录已过期')).toBeOnTheScreen();
});

test('shows the next due time when nothing is due', async () => {
  await renderWithGoalReached('2027-01-08T01:30:00.000Z');

  expect(screen.getByText('下一次复习：30 分钟后')).toBeOnTheScreen();
});

test('offers the review at the moment a card becomes due', async () => {
  await renderWithGoalReached('2027-01-08T01:02:30.000Z');

  await advanceTime(150_000);

  expect(screen.getByText('5 个待复习 · 约 1 分钟')).toBeOnTheScreen();
});

test("starts the next day's goal at midnight", async () => {
  jest.setSystemTime(Date.parse('2027-01-08T23:59:30+08:00'));
  await renderWithGoalReached('2027-01-10T00:00:00.000Z');

  await advanceTime(30_000);

  expect(screen.getByLabelText('今日新词 0 / 5')).toBeOnTheScreen();
});

test('does not render for an answer given on the screen above it', async () => {
  await startStudy({ settings });

  await gradeCard('认识');

  expect(screen.getByText('今天还没开始', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('keeps the progress and the book after an offline restart', async () => {
  const services = await startStudy({ settings });
  await gradeCard('认识');
  act(() => services.network.setOnline(false));

  await restartApp(services);

  expect(screen.getByLabelText('今日新词 1 / 5')).toBeOnTheScreen();
});

test('suggests the next book when every word has been introduced', async () => {
  const word = buildWord();
  const cards = [buildCard(word, { state: 'mastered' })];

  await renderApp({ books: [buildBook([word])], cards, settings: { activeBookId: 'test-book' } });

  expect(screen.getByText('选择下一本词书')).toBeOnTheScreen();
});

test.each([
  ['locked', 'jtest-d-e', '当前词书需要会员'],
  ['removed', 'removed-book', '当前词书已下架'],
])('explains a %s active book', async (_description, activeBookId, expectedText) => {
  await renderApp({ settings: { activeBookId } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('asks for a connection when the active book is not cached', async () => {
  await launchOfflineWithoutTheBook();

  expect(screen.getByText('联网后即可下载')).toBeOnTheScreen();
});

test('downloads the active book on reconnect', async () => {
  const services = await launchOfflineWithoutTheBook();

  act(() => services.network.setOnline(true));
  await advanceTime(0);

  expect(screen.getByText('开始学习')).toBeOnTheScreen();
});

test('counts the days to the exam', async () => {
  await renderWithExamOn('2027-07-04');

  expect(screen.getByText('距考试 177 天')).toBeOnTheScreen();
});

test.each([
  ['2027-07-04', '进度正常'],
  ['2027-01-18', '需每天 11 个'],
])('with an exam on %s and a goal of 5, the schedule is %s', async (targetDate, expectedText) => {
  await renderWithExamOn(targetDate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
