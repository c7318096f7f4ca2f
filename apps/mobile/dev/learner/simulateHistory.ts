import moment from 'moment';

import type {
  Card,
  ChallengeScore,
  FocusSession,
  StudyKind,
  StudyLog,
  Word,
} from '../../src/api/generated/types.gen';
import { zNoise } from '../../src/api/generated/zod.gen';
import { createCard, isScheduled, scheduleCard, type Grade } from '../../src/domain/scheduler';
import {
  addActivity,
  createStudyLog,
  EMPTY_ACTIVITY,
  measureAnswer,
} from '../../src/domain/studyLog';
import { HOUR_MS, SECOND_MS, toTimestamp } from '../../src/domain/time';
import { createUuid, pickInteger } from '../fakes/random';

/** The learner skips some earlier days, but none of this many days before today. */
const STREAK_DAY_COUNT = 11;
const STUDY_HOURS = [8, 21];
const FOCUS_HOUR = 10;
const PRACTICE_HOUR = 13;
const PRACTICE_KINDS: StudyKind[] = ['challenge', 'match', 'listen', 'spell'];
const PRACTICE_CARD_COUNT = 18;
/** The learner removes a word from Wrong Words when its card reaches this stage. */
const WRONG_LIST_REMOVAL_STAGE = 6;

interface HistoryOptions {
  /** The words to introduce, in order, spread evenly over the study sessions. */
  words: Word[];
  /** Includes today, which is simulated up to `nowMs`. */
  dayCount: number;
  nowMs: number;
  getRandom: () => number;
}

interface History {
  cards: Card[];
  studyLogs: StudyLog[];
  focusSessions: FocusSession[];
  challengeScores: ChallengeScore[];
}

function pickGrade(kind: StudyKind, getRandom: () => number): Grade {
  const sample = getRandom();
  if (sample < 0.07) {
    return 'dontKnow';
  }
  return sample < 0.15 && kind === 'study' ? 'vague' : 'know';
}

function listActiveDayStartsMs({ dayCount, nowMs, getRandom }: HistoryOptions): number[] {
  return Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index)
    .filter((daysAgo) => daysAgo <= STREAK_DAY_COUNT || getRandom() > 0.12)
    .map((daysAgo) => moment(nowMs).subtract(daysAgo, 'days').startOf('day').valueOf());
}

/** Replays a daily routine through the real scheduler. */
export function simulateHistory(options: HistoryOptions): History {
  const { words, nowMs, getRandom } = options;
  const cardsByWordId = new Map<string, Card>();
  const studyLogs: StudyLog[] = [];
  const focusSessions: FocusSession[] = [];
  const challengeScores: ChallengeScore[] = [];

  function listDueCards(timeMs: number): Card[] {
    const timestamp = toTimestamp(timeMs);
    return [...cardsByWordId.values()].filter(
      (card) => isScheduled(card) && card.dueAt <= timestamp,
    );
  }

  function answerCards(cards: Card[], kind: StudyKind, timeMs: number): StudyLog {
    let log = createStudyLog(createUuid(getRandom), kind, timeMs);
    for (const card of cards) {
      const grade = pickGrade(kind, getRandom);
      const seconds = kind === 'challenge' ? 60 / cards.length : pickInteger(5, 15, getRandom);
      log = addActivity(log, measureAnswer(card, grade, seconds * SECOND_MS));
      const scheduled = scheduleCard(card, grade, timeMs);
      const inWrongList = scheduled.inWrongList && scheduled.stage < WRONG_LIST_REMOVAL_STAGE;
      cardsByWordId.set(card.wordId, { ...scheduled, inWrongList });
    }
    return log;
  }

  function simulateStudy(timeMs: number, introducedWordCount: number): void {
    const newCards = words
      .slice(cardsByWordId.size, introducedWordCount)
      .map((word) => createCard(word, toTimestamp(timeMs)));
    studyLogs.push(answerCards([...listDueCards(timeMs), ...newCards], 'study', timeMs));
  }

  function simulatePractice(timeMs: number, kind: StudyKind = 'listen'): void {
    if (kind === 'listen') {
      const activity = { ...EMPTY_ACTIVITY, durationSeconds: pickInteger(180, 600, getRandom) };
      studyLogs.push(addActivity(createStudyLog(createUuid(getRandom), kind, timeMs), activity));
      return;
    }
    const log = answerCards(listDueCards(timeMs).slice(0, PRACTICE_CARD_COUNT), kind, timeMs);
    studyLogs.push(log);
    if (kind === 'challenge' && log.total > 0) {
      const at = toTimestamp(timeMs);
      challengeScores.push({ id: createUuid(getRandom), score: log.correct, at, updatedAt: at });
    }
  }

  function simulateFocus(timeMs: number): void {
    const completed = getRandom() < 0.6;
    focusSessions.push({
      id: createUuid(getRandom),
      startedAt: toTimestamp(timeMs - HOUR_MS),
      plannedMin: 25,
      actualMin: completed ? 25 : pickInteger(5, 20, getRandom),
      completed,
      noise: zNoise.options[pickInteger(0, zNoise.options.length - 1, getRandom)] ?? 'none',
      updatedAt: toTimestamp(timeMs),
    });
  }

  const dayStartsMs = listActiveDayStartsMs(options);
  const wordsPerSession = words.length / (dayStartsMs.length * STUDY_HOURS.length);
  let sessionCount = 0;
  dayStartsMs.forEach((dayStartMs, dayIndex) => {
    for (let hour = 0; hour < 24 && dayStartMs + hour * HOUR_MS <= nowMs; hour += 1) {
      const timeMs = dayStartMs + hour * HOUR_MS;
      if (STUDY_HOURS.includes(hour)) {
        sessionCount += 1;
        simulateStudy(timeMs, Math.ceil(sessionCount * wordsPerSession));
      } else if (hour === FOCUS_HOUR) {
        simulateFocus(timeMs);
      } else if (hour === PRACTICE_HOUR) {
        simulatePractice(timeMs, PRACTICE_KINDS[dayIndex % PRACTICE_KINDS.length]);
      }
    }
  });

  return {
    cards: [...cardsByWordId.values()],
    studyLogs: studyLogs.filter((log) => log.durationSeconds > 0),
    focusSessions,
    challengeScores,
  };
}
