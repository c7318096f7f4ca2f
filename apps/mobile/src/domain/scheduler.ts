import type { Card, CardState } from '../api/generated/types.gen';
import type { StudyWord } from './studyWord';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate, toTimestamp } from './time';

/** A correct practice answer is graded `know` and a wrong one `dontKnow`. */
export type Grade = 'know' | 'vague' | 'dontKnow';

export const STAGE_INTERVALS_MS = [
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  12 * HOUR_MS,
  1 * DAY_MS,
  2 * DAY_MS,
  4 * DAY_MS,
  7 * DAY_MS,
  15 * DAY_MS,
  30 * DAY_MS,
];

const LAST_STAGE = STAGE_INTERVALS_MS.length - 1;
const FIRST_REVIEW_STAGE = 3;
const LAPSE_STAGE_PENALTY = 2;
const LAPSE_INTERVAL_MS = 5 * MINUTE_MS;

interface Transition {
  stage: number;
  state: CardState;
  intervalMs: number;
}

function getIntervalMs(stage: number): number {
  const intervalMs = STAGE_INTERVALS_MS[stage];
  if (intervalMs === undefined) {
    throw new RangeError(`stage must be between 0 and ${LAST_STAGE}, got ${stage}`);
  }
  return intervalMs;
}

function createTransition(stage: number, intervalMs: number): Transition {
  return { stage, intervalMs, state: stage >= FIRST_REVIEW_STAGE ? 'review' : 'learning' };
}

/** Computes both the interval shown on an answer button and the stored result. */
export function calculateTransition(stage: number, grade: Grade): Transition {
  switch (grade) {
    case 'know':
      return stage === LAST_STAGE
        ? { stage, state: 'mastered', intervalMs: getIntervalMs(stage) }
        : createTransition(stage + 1, getIntervalMs(stage + 1));
    case 'vague':
      return createTransition(stage, getIntervalMs(stage) / 2);
    case 'dontKnow':
      return createTransition(Math.max(0, stage - LAPSE_STAGE_PENALTY), LAPSE_INTERVAL_MS);
  }
}

export function createCard(word: Pick<StudyWord, 'id' | 'bookId'>, createdAt: string): Card {
  return {
    wordId: word.id,
    bookId: word.bookId,
    isCustom: word.bookId === null,
    stage: 0,
    state: 'new',
    dueAt: createdAt,
    correctCount: 0,
    wrongCount: 0,
    inWrongList: false,
    introducedOn: null,
    lastAnsweredAt: null,
    updatedAt: createdAt,
  };
}

export function scheduleCard(card: Card, grade: Grade, nowMs: number): Card {
  const { stage, state, intervalMs } = calculateTransition(card.stage, grade);
  return {
    ...card,
    stage,
    state,
    dueAt: toTimestamp(nowMs + intervalMs),
    correctCount: card.correctCount + (grade === 'know' ? 1 : 0),
    wrongCount: card.wrongCount + (grade === 'dontKnow' ? 1 : 0),
    inWrongList: card.inWrongList || grade === 'dontKnow',
    introducedOn: card.introducedOn ?? toLocalDate(nowMs),
    lastAnsweredAt: toTimestamp(nowMs),
  };
}

/** A stored card is still `new` when its first answer was undone. */
export function isLearned(card: Card): boolean {
  return card.state !== 'new';
}

export function isScheduled(card: Card): boolean {
  return card.state === 'learning' || card.state === 'review';
}
