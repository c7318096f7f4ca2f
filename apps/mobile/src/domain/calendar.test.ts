import { getMonthStart, listMonthWeeks } from './calendar';

test('the first week is padded up to the weekday of the first day', () => {
  expect(listMonthWeeks('2027-01-20')[0]?.indexOf('2027-01-01')).toBe(4);
});

test.each([
  ['2027-02-01', 4],
  ['2027-05-01', 6],
])('the month of %s spans %i weeks', (date, expectedCount) => {
  expect(listMonthWeeks(date)).toHaveLength(expectedCount);
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});
