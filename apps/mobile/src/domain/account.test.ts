import { NOW_MS } from '../../dev/testing/builders';
import { extractLoginCode, formatSyncTime, getDisplayName, normalizeEmail } from './account';

test.each([
  [' Learner@Kotoha.TEST ', 'learner@kotoha.test'],
  ['ｌｉ＠kotoha。test', 'li@kotoha.test'],
])('normalizeEmail(%j) is %j', (text, expected) => {
  expect(normalizeEmail(text)).toBe(expected);
});

test.each([
  ['012', '01', '012'],
  ['0', '01', '0'],
  ['1234567', '123456', '123456'],
  ['123 456', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['48123456', '48', '123456'],
  ['10 分钟内有效，验证码：654321', '', '654321'],
])('extractLoginCode(%j, %j) is %j', (text, previousCode, expected) => {
  expect(extractLoginCode(text, previousCode)).toBe(expected);
});

test('an empty nickname gives the default name from the user id', () => {
  expect(getDisplayName('', 'ab12cd34-0000-4000-8000-000000000000')).toBe('学员AB12');
});

test.each([
  ['2027-01-08T08:59:01+08:00', '刚刚'],
  ['2027-01-08T08:59:00+08:00', '今天 08:59'],
  ['2027-01-07T23:59:00+08:00', '昨天 23:59'],
  ['2027-01-06T23:59:00+08:00', '1 月 6 日'],
])('formatSyncTime at 09:00 on 01-08 shows %s as %s', (syncedAt, expected) => {
  expect(formatSyncTime(Date.parse(syncedAt), NOW_MS)).toBe(expected);
});
