import { screen } from '@testing-library/react-native';

import { buildStudyLog } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  pressTab,
} from '../../../dev/testing/renderApp';
import { buildFocusSessionAt } from '../../../dev/testing/statsBuilders';
import { openStats } from '../../../dev/testing/statsSteps';
import { gradeCard } from '../../../dev/testing/studySteps';

const history = {
  studyLogs: [
    buildStudyLog({ date: '2026-12-31', newCount: 8, reviewCount: 0, correct: 8, total: 8 }),
    buildStudyLog({ date: '2027-01-02', newCount: 30, reviewCount: 20, correct: 20, total: 50 }),
    buildStudyLog({ date: '2027-01-04', newCount: 10, reviewCount: 30, correct: 30, total: 40 }),
    buildStudyLog({ date: '2027-01-08', newCount: 4, reviewCount: 6, correct: 10, total: 10 }),
  ],
  focusSessions: [
    buildFocusSessionAt('2027-01-01T20:00+08:00', 25),
    buildFocusSessionAt('2027-01-05T20:00+08:00', 25),
    buildFocusSessionAt('2027-01-08T07:00+08:00', 1),
  ],
};

function listMetricLabels() {
  return screen
    .getAllByLabelText(/^(新词|复习|正确率|学习|专注) /)
    .map((metric) => metric.props['aria-label']);
}

beforeEach(startFakeTime);

describe('without records', () => {
  test('the metrics are zero and the accuracy is a dash', async () => {
    await openStats();

    expect(listMetricLabels()).toEqual([
      '新词 0 个',
      '复习 0 次',
      '正确率 —',
      '学习 0 分钟',
      '专注 0 分钟',
    ]);
  });

  test('the notice leads to Home', async () => {
    await openStats();

    await pressButton('去学习');

    expect(screen.getByRole('tab', { name: '首页' })).toBeSelected();
  });
});

describe('metrics', () => {
  test.each([
    ['日', ['新词 4 个', '复习 6 次', '正确率 100 %', '学习 1 分钟', '专注 1 分钟']],
    ['周', ['新词 14 个', '复习 36 次', '正确率 80 %', '学习 2 分钟', '专注 26 分钟']],
    ['月', ['新词 44 个', '复习 56 次', '正确率 60 %', '学习 3 分钟', '专注 51 分钟']],
  ])('%s totals the records of its period', async (unitLabel, expected) => {
    await openStats(history);

    await pressTab(unitLabel);

    expect(listMetricLabels()).toEqual(expected);
  });

  test('six rounds of 40 seconds are 4 study minutes', async () => {
    const studyLogs = Array.from({ length: 6 }, () => buildStudyLog({ durationSeconds: 40 }));

    await openStats({ studyLogs });

    expect(listMetricLabels()).toContain('学习 4 分钟');
  });

  test('listening alone leaves the accuracy a dash', async () => {
    await openStats({
      studyLogs: [buildStudyLog({ kind: 'listen', reviewCount: 0, correct: 0, total: 0 })],
    });

    expect(listMetricLabels()).toContain('正确率 —');
  });

  test('a focus session alone removes the notice', async () => {
    await openStats({ focusSessions: history.focusSessions });

    expect(screen.queryByText('还没有学习记录')).not.toBeOnTheScreen();
  });

  test('an answer appears after returning to the tab', async () => {
    await openStats({ settings: { activeBookId: 'jlpt-n5' } });
    await pressTab('首页');
    await pressButton(/开始学习/);
    await gradeCard('认识');
    await pressButton('关闭');
    await pressAfterDelay('完成');

    await pressTab('统计');

    expect(listMetricLabels()).toContain('新词 1 个');
  });
});

describe('paging', () => {
  test.each([
    ['日', '前一天', '复习 0 次'],
    ['周', '上一周', '新词 38 个'],
    ['月', '上个月', '新词 8 个'],
  ])('in %s, %s shows the previous period', async (unitLabel, buttonLabel, expected) => {
    await openStats(history);
    await pressTab(unitLabel);

    await pressButton(buttonLabel);

    expect(listMetricLabels()).toContain(expected);
  });

  test.each(['下一周', '回到本周'])('%s returns from the previous week', async (buttonLabel) => {
    await openStats(history);
    await pressButton('上一周');

    await pressButton(buttonLabel);

    expect(screen.getByText('1 月 4 日 – 1 月 10 日')).toBeOnTheScreen();
  });

  test('the current period is the last', async () => {
    await openStats(history);

    expect(screen.getByRole('button', { name: '下一周' })).toBeDisabled();
  });

  test('the period of the earliest record is the first', async () => {
    await openStats(history);

    await pressButton('上一周');

    expect(screen.getByRole('button', { name: '上一周' })).toBeDisabled();
  });

  test('a change of unit stays in the selected period', async () => {
    await openStats(history);
    await pressButton('上一周');

    await pressTab('日');

    expect(screen.getByText('1 月 3 日 周日')).toBeOnTheScreen();
  });

  test('on Sunday 2027-01-03 the week starts on Monday 2026-12-28', async () => {
    jest.setSystemTime(Date.parse('2027-01-03T12:00+08:00'));

    await openStats();

    expect(screen.getByText('2026/12/28 – 2027/1/3')).toBeOnTheScreen();
  });

  test('the current week advances at midnight on Sunday', async () => {
    jest.setSystemTime(Date.parse('2027-01-03T23:59+08:00'));
    await openStats();

    await advanceTime(60_000);

    expect(screen.getByText('1 月 4 日 – 1 月 10 日')).toBeOnTheScreen();
  });
});
