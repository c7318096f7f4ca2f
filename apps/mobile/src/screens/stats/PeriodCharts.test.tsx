import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildStudyLog } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { advanceTime, pressButton, pressTab } from '../../../dev/testing/renderApp';
import { buildFocusSessionAt } from '../../../dev/testing/statsBuilders';
import { openStats } from '../../../dev/testing/statsSteps';

// Monday, Tuesday and Thursday of the current week.
const history = {
  studyLogs: [
    buildStudyLog({ date: '2027-01-04', correct: 9, total: 10, durationSeconds: 600 }),
    buildStudyLog({ date: '2027-01-05', correct: 15, total: 20, durationSeconds: 1200 }),
    buildStudyLog({ date: '2027-01-07', correct: 0, total: 2, durationSeconds: 10 }),
  ],
  focusSessions: [buildFocusSessionAt('2027-01-05T20:00+08:00', 40)],
};

function listSelectableDates() {
  return screen
    .getAllByLabelText(/日，学习/)
    .map((column) => column.props['aria-label'].split('，')[0]);
}

/** Sends one event at the centre of each column of `dayIndexes`. */
async function fireChartGesture(testId: string, dayIndexes: number[]) {
  const columnWidth = screen.getByLabelText(/^1 月 4 日，学习/).props.style.width;
  const events = dayIndexes.map((dayIndex) => ({
    state: State.ACTIVE,
    x: (dayIndex + 0.5) * columnWidth,
  }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}

function tapColumn(dayIndex: number) {
  return fireChartGesture('chart-tap', [dayIndex]);
}

beforeEach(startFakeTime);

describe('bar chart', () => {
  test('bar heights are proportional to minutes, with a visible minimum', async () => {
    await openStats(history);

    const heights = screen.getAllByTestId('minutes-bar').map((bar) => bar.props.height);

    expect(heights).toEqual([26, 52, 104, 3]);
  });

  test('the summary gives the daily average and the longest day', async () => {
    await openStats(history);

    expect(screen.getByRole('img', { name: /柱状图/ })).toHaveAccessibleName(
      '每日时长柱状图。这一周平均每天学习 6 分钟 · 专注 8 分钟。1 月 5 日最长，学习 20 分钟 · 专注 40 分钟。',
    );
  });

  test('the daily average excludes the days before the first record', async () => {
    await openStats({ studyLogs: [buildStudyLog({ durationSeconds: 600 })] });

    expect(screen.getByText('这一周平均每天学习 10 分钟 · 专注 0 分钟')).toBeOnTheScreen();
  });

  test('the caption explains a period without records', async () => {
    await openStats();

    expect(screen.getByText('这一周没有学习或专注记录')).toBeOnTheScreen();
  });
});

describe('line chart', () => {
  test('each day with answers has a point, also at 0%', async () => {
    await openStats(history);

    expect(screen.getAllByTestId('accuracy-point')).toHaveLength(3);
  });

  test('a day without answers interrupts the line', async () => {
    await openStats(history);

    expect(screen.getAllByTestId('accuracy-segment')).toHaveLength(1);
  });

  test('the summary gives the answer counts and the highest and lowest day', async () => {
    await openStats(history);

    expect(screen.getByRole('img', { name: /折线图/ })).toHaveAccessibleName(
      '正确率折线图。这一周共答 32 次，答对 24 次。最高 1 月 4 日 90%，最低 1 月 7 日 0%。',
    );
  });

  test('the caption explains a period without answers', async () => {
    await openStats();

    expect(screen.getByText('这一周没有答题记录')).toBeOnTheScreen();
  });
});

describe('day selection', () => {
  test.each([
    [1, '1 月 5 日 · 学习 20 分钟 · 专注 40 分钟'],
    [1, '1 月 5 日 · 75% · 答对 15 / 20'],
    [2, '1 月 6 日 · 没有答题'],
    [3, '1 月 7 日 · 学习不足 1 分钟 · 专注 0 分钟'],
  ])('a tap on column %i shows %s', async (dayIndex, expected) => {
    await openStats(history);

    await tapColumn(dayIndex);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['the selected day', 1],
    ['a future day', 5],
  ])('a tap on %s clears the selection', async (_name, dayIndex) => {
    await openStats(history);
    await tapColumn(1);

    await tapColumn(dayIndex);

    expect(screen.queryAllByText(/日 · /)).toHaveLength(0);
  });

  test('a drag into the future stops at today', async () => {
    await openStats(history);

    await fireChartGesture('chart-drag', [2, 3, 4, 5, 6]);

    expect(screen.getByText('1 月 8 日 · 没有答题')).toBeOnTheScreen();
  });

  test('the Day view charts the 7 days that end on its day', async () => {
    await openStats(history);
    await pressTab('日');

    await pressButton('前一天');

    expect(listSelectableDates()).toEqual([1, 2, 3, 4, 5, 6, 7].map((day) => `1 月 ${day} 日`));
  });
});
