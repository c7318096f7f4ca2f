import { calculateNextReminderMs, stepTime } from './reminder';

// These times have no offset, so they are local in whichever zone the tests run.
test.each([
  ['later today', '2027-01-08T19:59:59', '2027-01-08T20:00:00'],
  ['tomorrow once its time has come', '2027-01-08T20:00:00', '2027-01-09T20:00:00'],
  [
    'at the same clock time after daylight saving starts',
    '2027-03-13T21:00:00',
    '2027-03-14T20:00:00',
  ],
  [
    'at the same clock time after daylight saving ends',
    '2027-11-06T21:00:00',
    '2027-11-07T20:00:00',
  ],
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
