import { calculateStreak } from './streak';

test.each([
  ['repeated dates', ['2027-01-01', '2027-01-02', '2027-01-02']],
  ['unordered dates', ['2027-01-02', '2027-01-01']],
])('%s count as a streak of 2 days', (_description, dates) => {
  expect(calculateStreak(dates, '2027-01-02').currentDayCount).toBe(2);
});

test('a streak continues across New Year', () => {
  expect(calculateStreak(['2026-12-31', '2027-01-01'], '2027-01-01').currentDayCount).toBe(2);
});

test('a streak that reached yesterday is current', () => {
  expect(calculateStreak(['2027-01-01'], '2027-01-02').currentDayCount).toBe(1);
});

test('a whole day without study ends the streak', () => {
  expect(calculateStreak(['2027-01-01'], '2027-01-03').currentDayCount).toBe(0);
});

test('the longest streak can be an earlier one', () => {
  const streak = calculateStreak(['2027-01-01', '2027-01-02', '2027-01-08'], '2027-01-08');

  expect(streak).toEqual({ currentDayCount: 1, longestDayCount: 2 });
});

test("a log dated tomorrow in another device's time zone does not count yet", () => {
  expect(calculateStreak(['2027-01-08', '2027-01-09'], '2027-01-08').currentDayCount).toBe(1);
});
