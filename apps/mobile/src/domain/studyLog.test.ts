import { buildCard, buildStudyLog, buildWord } from '../../dev/testing/builders';
import { addActivity, EMPTY_ACTIVITY, groupLogsByDate, measureAnswer } from './studyLog';

const card = buildCard(buildWord());

test('Vague counts in total but not in correct', () => {
  expect(measureAnswer(card, 'vague', 0)).toMatchObject({ total: 1, correct: 0 });
});

test('the first answer of a card is a new word, not a review', () => {
  const activity = measureAnswer({ ...card, state: 'new' }, 'know', 0);

  expect(activity).toMatchObject({ newCount: 1, reviewCount: 0 });
});

test.each([
  [59_000, 59],
  [600_000, 60],
  [-5000, 0],
])('an answer that took %i ms counts as %i seconds', (durationMs, expectedSeconds) => {
  expect(measureAnswer(card, 'know', durationMs).durationSeconds).toBe(expectedSeconds);
});

test('minutes is the rounded sum of the seconds', () => {
  const log = buildStudyLog({ durationSeconds: 70, minutes: 1 });

  expect(addActivity(log, { ...EMPTY_ACTIVITY, durationSeconds: 20 }).minutes).toBe(2);
});

test('a log that undo has emptied is not a study day', () => {
  expect(groupLogsByDate([buildStudyLog(EMPTY_ACTIVITY)]).size).toBe(0);
});

test('listening without answers is a study day', () => {
  const log = buildStudyLog({ ...EMPTY_ACTIVITY, kind: 'listen', durationSeconds: 30 });

  expect([...groupLogsByDate([log]).keys()]).toEqual(['2027-01-08']);
});
