import { buildCard, buildStudyLog, buildWord } from '../../dev/testing/builders';
import { buildCardDueAt, buildFocusSessionAt } from '../../dev/testing/statsBuilders';
import type { Card, FocusSession, StudyLog } from '../api/generated/types.gen';
import { findFirstRecordDate, forecastDueCounts, listDailyTotals, sumTotals } from './statistics';
import { groupLogsByDate } from './studyLog';

describe('the totals from 2027-01-07 to 2027-01-09', () => {
  function listTotals(logs: StudyLog[], sessions: FocusSession[] = []) {
    const period = { startDate: '2027-01-07', endDate: '2027-01-09' };
    return listDailyTotals(groupLogsByDate(logs), sessions, period);
  }

  test('add the logs of every kind on their date', () => {
    const logs = [
      buildStudyLog({ kind: 'study', total: 10 }),
      buildStudyLog({ kind: 'spell', total: 5 }),
    ];

    expect(listTotals(logs).map((day) => day.total)).toEqual([0, 15, 0]);
  });

  test('exclude the logs of the adjacent dates', () => {
    const logs = ['2027-01-06', '2027-01-10'].map((date) => buildStudyLog({ date }));

    expect(sumTotals(listTotals(logs)).total).toBe(0);
  });

  test('keep seconds unrounded across days', () => {
    const logs = ['2027-01-07', '2027-01-08'].map((date) =>
      buildStudyLog({ date, durationSeconds: 40 }),
    );

    expect(sumTotals(listTotals(logs)).durationSeconds).toBe(80);
  });

  test.each([
    ['2027-01-06T23:59:59.999+08:00', [0, 0, 0]],
    ['2027-01-07T00:00:00.000+08:00', [25, 0, 0]],
    ['2027-01-08T23:50:00.000+08:00', [0, 25, 0]],
    ['2027-01-09T23:59:59.999+08:00', [0, 0, 25]],
    ['2027-01-10T00:00:00.000+08:00', [0, 0, 0]],
  ])('count a focus session that starts at %s as %j', (startTime, expected) => {
    const days = listTotals([], [buildFocusSessionAt(startTime)]);

    expect(days.map((day) => day.focusMinutes)).toEqual(expected);
  });

  test('include the actual minutes of a stopped focus session', () => {
    const sessions = [
      buildFocusSessionAt('2027-01-07T09:00+08:00', 25),
      buildFocusSessionAt('2027-01-08T09:00+08:00', 7),
    ];

    expect(sumTotals(listTotals([], sessions)).focusMinutes).toBe(32);
  });
});

describe('the first record date', () => {
  const sessions = [buildFocusSessionAt('2027-01-02T07:00+08:00')];

  test('is today without records', () => {
    expect(findFirstRecordDate([], [], '2027-01-08')).toBe('2027-01-08');
  });

  test('is that of the earliest log', () => {
    expect(findFirstRecordDate(['2027-01-05', '2026-12-30'], sessions, '2027-01-08')).toBe(
      '2026-12-30',
    );
  });

  test('is the local date of a focus session that precedes every log', () => {
    expect(findFirstRecordDate(['2027-01-05'], sessions, '2027-01-08')).toBe('2027-01-02');
  });
});

describe('the forecast on 2027-01-08', () => {
  function listDueCounts(cards: Card[], newCustomWordCount = 0) {
    return forecastDueCounts(cards, newCustomWordCount, '2027-01-08').map((day) => day.dueCount);
  }

  test.each([
    ['2026-11-01T09:00:00.000+08:00', [1, 0, 0, 0, 0, 0, 0]],
    ['2027-01-08T23:59:59.999+08:00', [1, 0, 0, 0, 0, 0, 0]],
    ['2027-01-09T00:00:00.000+08:00', [0, 1, 0, 0, 0, 0, 0]],
    ['2027-01-14T23:59:59.999+08:00', [0, 0, 0, 0, 0, 0, 1]],
    ['2027-01-15T00:00:00.000+08:00', [0, 0, 0, 0, 0, 0, 0]],
  ])('counts a card due at %s as %j', (dueTime, expected) => {
    expect(listDueCounts([buildCardDueAt(dueTime)])).toEqual(expected);
  });

  test('excludes mastered cards', () => {
    const card = buildCard(buildWord(), { stage: 8, state: 'mastered' });

    expect(listDueCounts([card])).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('counts unanswered custom words today', () => {
    expect(listDueCounts([], 2)).toEqual([2, 0, 0, 0, 0, 0, 0]);
  });
});
