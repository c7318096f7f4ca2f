import { calculateNextReminderMs, stepTime } from './reminder';

test.each([
  ['today before 20:00', '2027-01-08T19:59:59', '2027-01-08T20:00:00'],
  ['tomorrow from 20:00', '2027-01-08T20:00:00', '2027-01-09T20:00:00'],
])('the 20:00 reminder is %s', (_name, now, expected) => {
  expect(calculateNextReminderMs('20:00', Date.parse(now))).toBe(Date.parse(expected));
});

test.each([
  ['08:00', 'hour', 1, '09:00'],
  ['23:30', 'hour', 1, '00:30'],
  ['00:30', 'hour', -1, '23:30'],
  ['08:55', 'minute', 1, '08:00'],
  ['08:00', 'minute', -1, '08:55'],
  ['08:07', 'minute', 1, '08:10'],
  ['08:07', 'minute', -1, '08:05'],
] as const)('stepping %s by %s in direction %i gives %s', (time, unit, direction, expected) => {
  expect(stepTime(time, unit, direction)).toBe(expected);
});
