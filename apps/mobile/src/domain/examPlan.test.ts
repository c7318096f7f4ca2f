import { buildCard, buildWords, NOW_MS } from '../../dev/testing/builders';
import { findRequiredGoal, forecastWorkload, listJlptDates } from './examPlan';

describe('findRequiredGoal', () => {
  test.each([
    [300, 30],
    [301, 31],
    [10, 5],
    [2000, 200],
    [2001, null],
  ])('%i words in the 10 days before the exam need a goal of %s', (upcomingCount, expected) => {
    const work = { today: '2027-01-08', upcomingCount, introducedTodayCount: 0 };

    expect(findRequiredGoal(work, '2027-01-18')).toBe(expected);
  });

  test("does not change while the learner studies today's words", () => {
    const work = { today: '2027-01-08', upcomingCount: 280, introducedTodayCount: 20 };

    expect(findRequiredGoal(work, '2027-01-18')).toBe(30);
  });
});

describe('forecastWorkload', () => {
  const input = { cards: [], upcomingCount: 0, dailyNewGoal: 10, dayCount: 3, nowMs: NOW_MS };

  test('new words are due daily in their first days: 0, 10 and 20 reviews', () => {
    expect(forecastWorkload({ ...input, upcomingCount: 30 })).toEqual({
      dailyReviewCount: 10,
      dailyMinutes: 5,
    });
  });

  test('of 100 cards due at stage 8, only the 10 lapses are due the next day', () => {
    const cards = buildWords(100).map((word) => buildCard(word, { stage: 8 }));

    expect(forecastWorkload({ ...input, cards, dayCount: 2 }).dailyReviewCount).toBe(55);
  });

  test('mastered cards add no reviews', () => {
    const cards = buildWords(100).map((word) => buildCard(word, { state: 'mastered' }));

    expect(forecastWorkload({ ...input, cards }).dailyReviewCount).toBe(0);
  });
});

test.each([
  ['2027-01-08', ['2027-07-04', '2027-12-05']],
  ['2027-07-04', ['2027-12-05', '2028-07-02']],
])('the JLPT dates after %s are %j', (today, expected) => {
  expect(listJlptDates(today)).toEqual(expected);
});
