import fc from 'fast-check';

import { buildCard, buildWord, NOW_MS } from '../../dev/testing/builders';
import { calculateTransition, createCard, type Grade, scheduleCard } from './scheduler';

const word = buildWord();
const newCard = createCard(word, '2027-01-08T00:00:00.000Z');

test.each([
  [0, 1, 'learning', '2027-01-08T01:30:00.000Z'],
  [1, 2, 'learning', '2027-01-08T13:00:00.000Z'],
  [2, 3, 'review', '2027-01-09T01:00:00.000Z'],
  [3, 4, 'review', '2027-01-10T01:00:00.000Z'],
  [4, 5, 'review', '2027-01-12T01:00:00.000Z'],
  [5, 6, 'review', '2027-01-15T01:00:00.000Z'],
  [6, 7, 'review', '2027-01-23T01:00:00.000Z'],
  [7, 8, 'review', '2027-02-07T01:00:00.000Z'],
])('Know at stage %i gives stage %i in %s, due at %s', (startStage, stage, state, dueAt) => {
  const card = scheduleCard(buildCard(word, { stage: startStage }), 'know', NOW_MS);

  expect(card).toMatchObject({ stage, state, dueAt });
});

test('Know at stage 8 masters the card', () => {
  const card = scheduleCard(buildCard(word, { stage: 8 }), 'know', NOW_MS);

  expect(card).toMatchObject({ stage: 8, state: 'mastered' });
});

test.each([
  [0, '2027-01-08T01:02:30.000Z'],
  [2, '2027-01-08T07:00:00.000Z'],
  [8, '2027-01-23T01:00:00.000Z'],
])('Vague keeps stage %i and halves its interval', (stage, dueAt) => {
  expect(scheduleCard(buildCard(word, { stage }), 'vague', NOW_MS)).toMatchObject({ stage, dueAt });
});

test.each([
  [0, 0, 'learning'],
  [1, 0, 'learning'],
  [4, 2, 'learning'],
  [5, 3, 'review'],
])("Don't know at stage %i gives stage %i in %s, due in 5 minutes", (startStage, stage, state) => {
  const card = scheduleCard(buildCard(word, { stage: startStage }), 'dontKnow', NOW_MS);

  expect(card).toMatchObject({ stage, state, dueAt: '2027-01-08T01:05:00.000Z' });
});

test('a wrong answer returns a mastered card to review at stage 6', () => {
  const masteredCard = buildCard(word, { stage: 8, state: 'mastered' });

  expect(scheduleCard(masteredCard, 'dontKnow', NOW_MS)).toMatchObject({
    stage: 6,
    state: 'review',
  });
});

test.each([
  ['know', { correctCount: 1, wrongCount: 0, inWrongList: false }],
  ['vague', { correctCount: 0, wrongCount: 0, inWrongList: false }],
  ['dontKnow', { correctCount: 0, wrongCount: 1, inWrongList: true }],
] as const)('%s on a new card is counted as %j', (grade, expectedCounts) => {
  expect(scheduleCard(newCard, grade, NOW_MS)).toMatchObject(expectedCounts);
});

test('a correct answer keeps the card in Wrong Words', () => {
  const card = scheduleCard(buildCard(word, { inWrongList: true }), 'know', NOW_MS);

  expect(card.inWrongList).toBe(true);
});

test('the first answer records its local date, not the UTC date', () => {
  const card = scheduleCard(newCard, 'know', Date.parse('2027-01-08T07:30:00+08:00'));

  expect(card.introducedOn).toBe('2027-01-08');
});

test('a later answer keeps the date of the first', () => {
  expect(scheduleCard(buildCard(word), 'know', NOW_MS).introducedOn).toBe('2027-01-07');
});

test('a stage out of range throws', () => {
  expect(() => calculateTransition(9, 'vague')).toThrow('stage must be between 0 and 8, got 9');
});

test('after any answers, a card is learning exactly when its stage is below 3', () => {
  const grades = fc.array(fc.constantFrom<Grade>('know', 'know', 'vague', 'dontKnow'), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(grades, (answers) => {
      const card = answers.reduce(
        (previousCard, grade) => scheduleCard(previousCard, grade, NOW_MS),
        newCard,
      );
      expect(card.state === 'learning').toBe(card.stage < 3);
    }),
    { seed: 1 },
  );
});
