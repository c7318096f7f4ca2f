import { screen } from '@testing-library/react-native';

import { buildStudyLog } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { pressButton, pressTab } from '../../../dev/testing/renderApp';
import { buildFocusSessionAt } from '../../../dev/testing/statsBuilders';
import { openStats } from '../../../dev/testing/statsSteps';
import { listDates } from '../../domain/period';
import { EMPTY_ACTIVITY } from '../../domain/studyLog';

function openWithStudyDates(dates: string[]) {
  return openStats({ studyLogs: dates.map((date) => buildStudyLog({ date })) });
}

function listMarkedDays() {
  return screen.queryAllByLabelText(/，已学习$/).map((day) => day.props.accessibilityLabel);
}

beforeEach(startFakeTime);

test('the study days of the current month are marked', async () => {
  await openWithStudyDates(['2026-12-31', '2027-01-02', '2027-01-08']);

  expect(listMarkedDays()).toEqual(['1 月 2 日，已学习', '1 月 8 日，已学习']);
});

test('the caption counts the study days of the month', async () => {
  await openWithStudyDates(['2026-12-31', '2027-01-01', '2027-01-08', '2027-01-08']);

  expect(screen.getByText('这个月学习了 2 天')).toBeOnTheScreen();
});

test.each([
  ['a focus session', { focusSessions: [buildFocusSessionAt('2027-01-08T08:00+08:00')] }],
  ['a log that undo has emptied', { studyLogs: [buildStudyLog(EMPTY_ACTIVITY)] }],
])('%s does not make a study day', async (_name, records) => {
  await openStats(records);

  expect(screen.getByText('这个月没有学习记录')).toBeOnTheScreen();
});

test('the pager shows the study days of the previous month', async () => {
  await openWithStudyDates(['2026-12-31', '2027-01-08']);

  await pressButton('日历的上个月');

  expect(listMarkedDays()).toEqual(['12 月 31 日，已学习']);
});

test.each(['日历的上个月', '日历的下个月'])(
  '%s is disabled in the first month of use',
  async (name) => {
    await openWithStudyDates(['2027-01-01']);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('the calendar follows the selected period', async () => {
  await openWithStudyDates(['2026-12-31', '2027-01-08']);
  await pressTab('月');

  await pressButton('上个月');

  expect(listMarkedDays()).toEqual(['12 月 31 日，已学习']);
});

test('a tap on a study day shows its totals', async () => {
  await openStats({
    studyLogs: [buildStudyLog({ newCount: 10, reviewCount: 35, durationSeconds: 480 })],
  });

  await pressButton('1 月 8 日，已学习');

  expect(screen.getByText('新词 10 个 · 复习 35 次 · 学习 8 分钟')).toBeOnTheScreen();
});

test.each([
  ['2027-01-07', '今天还没学习'],
  ['2027-01-08', '今天已学习'],
])('on 2027-01-08, a last log of %s shows %s', async (date, expected) => {
  await openWithStudyDates([date]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('unordered logs of two devices from 12-30 to 01-01 are a streak of 3 on 01-02', async () => {
  jest.setSystemTime(Date.parse('2027-01-02T08:00+08:00'));

  await openWithStudyDates(['2027-01-01', '2026-12-31', '2026-12-30', '2026-12-31']);

  expect(screen.getByLabelText('当前连续 3 天')).toBeOnTheScreen();
});

test('a streak of three years remains the longest after it ends', async () => {
  await openWithStudyDates(listDates({ startDate: '2024-01-01', endDate: '2026-12-31' }));

  expect(screen.getByLabelText('当前连续 0 天')).toBeOnTheScreen();
  expect(screen.getByLabelText('最长连续 1,096 天')).toBeOnTheScreen();
});
