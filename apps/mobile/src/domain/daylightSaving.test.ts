import { buildCard, buildWord } from '../../dev/testing/builders';
import { buildCardDueAt, buildFocusSessionAt } from '../../dev/testing/statsBuilders';
import { listMonthWeeks } from './calendar';
import { formatDueTime } from './formatting';
import { formatWeekday, getPeriod, listDates } from './period';
import { calculateNextReminderMs } from './reminder';
import { scheduleCard } from './scheduler';
import { forecastDueCounts, listDailyTotals } from './statistics';
import { calculateStreak } from './streak';
import { addDays, countDaysBetween, HOUR_MS, toLocalDate, toTimestamp } from './time';

// The clocks change on `sunday`. In Havana they change at 00:00, which is skipped or repeated.
const SPRING_DATES = { saturday: '2027-03-13', sunday: '2027-03-14', monday: '2027-03-15' };
const AUTUMN_DATES = { saturday: '2027-11-06', sunday: '2027-11-07', monday: '2027-11-08' };

function parseLocalTime(date: string, time: string) {
  return Date.parse(`${date}T${time}`);
}

describe.each([
  { timeZone: 'America/New_York', hourCount: 23, ...SPRING_DATES },
  { timeZone: 'America/New_York', hourCount: 25, ...AUTUMN_DATES },
  { timeZone: 'America/Havana', hourCount: 23, ...SPRING_DATES },
  { timeZone: 'America/Havana', hourCount: 25, ...AUTUMN_DATES },
])('the transition of $sunday in $timeZone', (transition) => {
  const { timeZone, hourCount, saturday, sunday, monday } = transition;
  const period = { startDate: saturday, endDate: monday };
  const boundaryTimes = [
    `${saturday}T23:59`,
    `${sunday}T00:00`,
    `${sunday}T23:59`,
    `${monday}T00:00`,
  ];

  beforeEach(() => setTimeZone(timeZone));

  test(`Sunday has ${hourCount} hours`, () => {
    const durationMs = parseLocalTime(monday, '00:00') - parseLocalTime(sunday, '00:00');

    expect(durationMs / HOUR_MS).toBe(hourCount);
  });

  test('the local date changes at midnight', () => {
    const dates = boundaryTimes.map((time) => toLocalDate(Date.parse(time)));

    expect(dates).toEqual([saturday, sunday, sunday, monday]);
  });

  test('a period lists each date once', () => {
    expect(listDates(period)).toEqual([saturday, sunday, monday]);
  });

  test('the day before Monday is Sunday', () => {
    expect(addDays(monday, -1)).toBe(sunday);
  });

  test('Saturday and Monday are 2 days apart', () => {
    expect(countDaysBetween(saturday, monday)).toBe(2);
  });

  test('the week ends on Sunday', () => {
    expect(getPeriod('week', saturday).endDate).toBe(sunday);
  });

  test('the next week starts on Monday', () => {
    expect(getPeriod('week', monday).startDate).toBe(monday);
  });

  test('the calendar has Sunday in its last column', () => {
    expect(listMonthWeeks(sunday).map((week) => week[6])).toContain(sunday);
  });

  test('each date keeps its weekday name', () => {
    expect([saturday, sunday, monday].map(formatWeekday)).toEqual(['周六', '周日', '周一']);
  });

  test('a streak continues', () => {
    expect(calculateStreak([saturday, sunday, monday], monday).currentDayCount).toBe(3);
  });

  test('a Sunday without study ends the streak', () => {
    expect(calculateStreak([saturday], monday).currentDayCount).toBe(0);
  });

  test('focus sessions count on the local day of their start', () => {
    const sessions = boundaryTimes.map((time) => buildFocusSessionAt(time, 25));

    const days = listDailyTotals(new Map(), sessions, period);

    expect(days.map((day) => day.focusMinutes)).toEqual([25, 50, 25]);
  });

  test('the forecast counts cards on their local due day', () => {
    const cards = boundaryTimes.map((time) => buildCardDueAt(time));

    const days = forecastDueCounts(cards, 0, saturday);

    expect(days.map((day) => day.dueCount)).toEqual([1, 2, 1, 0, 0, 0, 0]);
  });

  test.each([
    [sunday, '23:30', '明天'],
    [monday, '00:30', '2 天后'],
  ])('on Saturday, a card due on %s at %s is due %s', (date, time, expected) => {
    const dueAt = toTimestamp(parseLocalTime(date, time));

    expect(formatDueTime(dueAt, parseLocalTime(saturday, '00:00'))).toBe(expected);
  });

  test('an interval of 1 day lasts 24 hours', () => {
    const nowMs = parseLocalTime(saturday, '12:00');

    const { dueAt } = scheduleCard(buildCard(buildWord(), { stage: 2 }), 'know', nowMs);

    expect((Date.parse(dueAt) - nowMs) / HOUR_MS).toBe(24);
  });

  test('the reminder keeps its clock time', () => {
    const reminderMs = calculateNextReminderMs('20:00', parseLocalTime(saturday, '21:00'));

    expect(reminderMs).toBe(parseLocalTime(sunday, '20:00'));
  });
});

test('the test environment restores the Shanghai offset after a zone change', () => {
  expect(new Date('2027-07-01').getTimezoneOffset()).toBe(-480);
});
