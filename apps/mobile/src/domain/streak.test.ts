import { calculateStreak } from './streak';

test('repeated and unordered dates across New Year count before studying today', () => {
  const dates = ['2027-01-01', '2026-12-31', '2026-12-30', '2026-12-31'];

  expect(calculateStreak(dates, '2027-01-02').currentDayCount).toBe(3);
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
