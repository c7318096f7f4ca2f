import type { Card, StudyKind, StudyLog } from '../../api/generated/types.gen';
import { createCard, type Grade, scheduleCard } from '../../domain/scheduler';
import {
  addActivity,
  createStudyLog,
  measureAnswer,
  type StudyActivity,
} from '../../domain/studyLog';
import type { StudyWord } from '../../domain/studyWord';
import { toLocalDate, toTimestamp } from '../../domain/time';
import { findRecord } from '../records/collection';
import { createRecordId, saveRecords } from '../records/recordThunks';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { selectCard } from './studySelectors';

interface SessionLog {
  kind: StudyKind;
  /** The log that this session wrote last, or null before its first write. */
  logId: string | null;
}

interface Answer extends SessionLog {
  word: StudyWord;
  grade: Grade;
  durationMs: number;
}

export interface RecordedAnswer {
  word: StudyWord;
  grade: Grade;
  activity: StudyActivity;
  card: Card;
  logId: string;
  previousCard: Card;
  previousLog: StudyLog;
}

/** A session has one log for each local date that it spans. */
function findOrCreateLog(state: RootState, { kind, logId }: SessionLog, nowMs: number): StudyLog {
  const log = logId === null ? undefined : findRecord(state.records.studyLogs, logId);
  return log?.date === toLocalDate(nowMs) ? log : createStudyLog(createRecordId(), kind, nowMs);
}

/** Stores one answer of study or practice, in the word's card and in the session's log. */
export function recordAnswer(answer: Answer): AppThunk<RecordedAnswer> {
  return (dispatch, getState, { services }) => {
    const { word, grade, durationMs } = answer;
    const nowMs = services.clock.getNowMs();
    const previousCard = selectCard(getState(), word.id) ?? createCard(word, toTimestamp(nowMs));
    const previousLog = findOrCreateLog(getState(), answer, nowMs);
    const card = scheduleCard(previousCard, grade, nowMs);
    const activity = measureAnswer(previousCard, grade, durationMs);
    dispatch(saveRecords({ cards: [card], studyLogs: [addActivity(previousLog, activity)] }));
    return { word, grade, activity, card, logId: previousLog.id, previousCard, previousLog };
  };
}

/** The restored records get a new `updatedAt`, so an undo also overrides a synced answer. */
export function undoAnswer({ previousCard, previousLog }: RecordedAnswer): AppThunk {
  return saveRecords({ cards: [previousCard], studyLogs: [previousLog] });
}

/** Logs activity that changes no card, and returns the id of the log. */
export function recordActivity(sessionLog: SessionLog, activity: StudyActivity): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const log = findOrCreateLog(getState(), sessionLog, services.clock.getNowMs());
    dispatch(saveRecords({ studyLogs: [addActivity(log, activity)] }));
    return log.id;
  };
}
