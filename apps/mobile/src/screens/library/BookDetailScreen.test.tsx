import { act, screen } from '@testing-library/react-native';

import { buildBook, buildCard, buildWord, buildWords } from '../../../dev/testing/builders';
import {
  type DeviceSetup,
  getSampleWord,
  readStoredState,
  startFakeTime,
} from '../../../dev/testing/device';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getBookPlan } from '../../domain/settings';

const textbook = buildBook([
  buildWord({ kanji: '猫', kana: 'ねこ', lesson: 1 }),
  buildWord({ kanji: '鳥', kana: 'とり', meaningZh: '鸟', lesson: 2 }),
]);

async function openLibrary(setup: DeviceSetup = {}) {
  const services = await renderApp({ books: [textbook], ...setup });
  await pressTab('词库');
  return services;
}

async function openBook(setup: DeviceSetup = {}) {
  const services = await openLibrary(setup);
  await pressButton(/测试词书/);
  return services;
}

async function openBookOffline() {
  const services = await openLibrary();
  act(() => services.network.setOnline(false));
  await pressButton(/测试词书/);
  return services;
}

beforeEach(startFakeTime);

test('groups the words by lesson', async () => {
  await openBook();

  expect(screen.getAllByRole('heading', { name: /^第 \d 课$/ })).toHaveLength(2);
});

test('shows the attribution', async () => {
  await openBook();

  expect(screen.getByText('测试来源')).toBeOnTheScreen();
});

test('shows the progress of the download', async () => {
  const { inMemoryServer } = await openLibrary({ books: [buildBook(buildWords(1000))] });
  inMemoryServer.setFaults({ latencyMs: 100 });
  await pressButton(/测试词书/);

  await advanceTime(150);

  expect(screen.getByText('正在下载 50%')).toBeOnTheScreen();
});

test('an uncached book asks for a connection', async () => {
  await openBookOffline();

  expect(screen.getByText('联网后即可下载')).toBeOnTheScreen();
});

test('an uncached book downloads on reconnect', async () => {
  const { network } = await openBookOffline();

  act(() => network.setOnline(true));
  await advanceTime(0);

  expect(screen.getByText('2 词 · 已下载')).toBeOnTheScreen();
});

describe('daily goal', () => {
  test.each([
    [5, '减少每日新词'],
    [200, '增加每日新词'],
  ])('stops at %i', async (dailyNewGoal, buttonName) => {
    await openBook({ settings: { dailyNewGoal } });

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test.each([
    ['is saved at once for the active book', 'test-book', 25],
    ['is not saved while browsing another book', 'jlpt-n5', 20],
  ])('%s', async (_description, activeBookId, expectedGoal) => {
    const services = await openBook({ settings: { activeBookId } });

    await pressButton('增加每日新词');

    expect((await readStoredState(services)).settings.dailyNewGoal).toBe(expectedGoal);
  });
});

describe('exam plan', () => {
  async function chooseExamDate(dateLabel: string) {
    const books = [buildBook(buildWords(300))];
    const services = await openBook({ books, settings: { activeBookId: 'test-book' } });
    await pressButton(/考试计划/);
    await pressControl('radio', dateLabel);
    return services;
  }

  test('stores the date and the goal that meets it', async () => {
    const services = await chooseExamDate('1 月 18 日');

    await pressButton('按这个计划学');

    expect((await readStoredState(services)).settings).toMatchObject({
      dailyNewGoal: 30,
      bookPlans: [{ bookId: 'test-book', targetDate: '2027-01-18' }],
    });
  });

  test('gives its goal to a book that is activated later', async () => {
    const plan = {
      bookId: 'test-book',
      targetDate: '2027-01-18',
      startLesson: null,
      skipsKnownWords: false,
    };
    const services = await openBook({
      books: [buildBook(buildWords(300))],
      settings: { bookPlans: [plan] },
    });

    await pressButton('设为当前词书');

    expect((await readStoredState(services)).settings.dailyNewGoal).toBe(30);
  });

  test('a double tap on 取消计划 does not save the plan again', async () => {
    const services = await chooseExamDate('1 月 18 日');
    await pressButton('按这个计划学');
    await pressAfterDelay(/考试计划/);

    await pressButton('取消计划');
    await pressButton('按这个计划学');

    expect(
      getBookPlan((await readStoredState(services)).settings, 'test-book').targetDate,
    ).toBeNull();
  });

  test('shows the expected daily reviews', async () => {
    await chooseExamDate('1 月 11 日');

    expect(screen.getByLabelText('日均复习 100 个')).toBeOnTheScreen();
  });

  test('explains a date that no goal meets', async () => {
    await chooseExamDate('1 月 9 日');

    expect(screen.getByText('这天之前学不完')).toBeOnTheScreen();
  });
});

describe('known words', () => {
  async function openOptions() {
    const cards = [buildCard(getSampleWord('猫'), { state: 'mastered' })];
    await openBook({ cards, settings: { activeBookId: 'test-book' } });
    await pressButton(/跳过已会的词/);
  }

  async function startStudyFromSheet() {
    await pressButton('收起');
    await advanceTime(500);
    await pressButton('开始学习');
  }

  test('study starts from the chosen lesson', async () => {
    await openOptions();

    await pressButton('增加起始课');

    await startStudyFromSheet();
    expect(screen.getByRole('heading', { name: '鳥' })).toBeOnTheScreen();
  });

  test('a word learned in another book is skipped', async () => {
    await openOptions();

    await pressControl('switch', /写法和读音都相同的有 1 个/);

    await startStudyFromSheet();
    expect(screen.getByText('0 / 1')).toBeOnTheScreen();
  });

  test('turning the option off brings the word back', async () => {
    await openOptions();
    await pressControl('switch', /跳过其他词书/);

    await pressControl('switch', /跳过其他词书/);

    await startStudyFromSheet();
    expect(screen.getByText('0 / 2')).toBeOnTheScreen();
  });
});
