import { formatPeriod, getChartPeriod, getPeriod, listDates } from './period';

test.each([
  ['Sunday', '2027-01-03'],
  ['Monday', '2026-12-28'],
])('the week of %s %s runs from Monday 2026-12-28 to Sunday 2027-01-03', (_weekday, date) => {
  expect(getPeriod('week', date)).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test('February of a leap year ends on the 29th', () => {
  expect(getPeriod('month', '2028-02-10')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('the chart of a day covers the 7 days that end on it', () => {
  expect(getChartPeriod('day', '2027-01-02')).toEqual({
    startDate: '2026-12-27',
    endDate: '2027-01-02',
  });
});

test('the dates of a period include both ends', () => {
  const dates = listDates({ startDate: '2026-12-31', endDate: '2027-01-02' });

  expect(dates).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test.each([
  ['day', '2027-01-08', '1 月 8 日 今天'],
  ['day', '2026-12-27', '2026 年 12 月 27 日 周日'],
  ['week', '2027-01-08', '1 月 4 日 – 1 月 10 日'],
  ['week', '2027-01-03', '2026/12/28 – 2027/1/3'],
  ['month', '2027-01-08', '2027 年 1 月'],
] as const)('on 2027-01-08, the %s of %s is titled %s', (unit, date, expected) => {
  expect(formatPeriod(unit, date, '2027-01-08')).toBe(expected);
});
