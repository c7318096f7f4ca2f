import { NOW_MS } from '../../dev/testing/builders';
import {
  formatAccuracy,
  formatCountdown,
  formatDate,
  formatDueTime,
  formatInterval,
} from './formatting';

test.each([
  [150_000, '2.5 分钟'],
  [43_200_000, '12 小时'],
  [86_400_000, '1 天'],
  [302_400_000, '3.5 天'],
])('an interval of %i ms is %s', (intervalMs, expected) => {
  expect(formatInterval(intervalMs)).toBe(expected);
});

test.each([
  ['2027-01-08T09:00:00+08:00', '现在'],
  ['2027-01-08T09:04:01+08:00', '5 分钟后'],
  ['2027-01-08T09:59:30+08:00', '1 小时后'],
  ['2027-01-08T23:00:00+08:00', '14 小时后'],
  ['2027-01-09T23:00:00+08:00', '明天'],
  ['2027-01-10T00:10:00+08:00', '2 天后'],
])('at 09:00, a card due at %s is due %s', (dueAt, expected) => {
  expect(formatDueTime(dueAt, NOW_MS)).toBe(expected);
});

test.each([
  ['2027-02-06', '2 月 6 日'],
  ['2028-02-06', '2028 年 2 月 6 日'],
])('in 2027, %s is written %s', (date, expected) => {
  expect(formatDate(date, '2027-01-08')).toBe(expected);
});

test.each([
  [1, '00:01'],
  [-500, '00:00'],
  [7_200_000, '120:00'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [0, 0, '—'],
  [26, 30, '87%'],
])('%i correct of %i is an accuracy of %s', (correctCount, totalCount, expected) => {
  expect(formatAccuracy(correctCount, totalCount)).toBe(expected);
});
