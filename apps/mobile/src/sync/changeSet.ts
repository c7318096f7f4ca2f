import type { ChallengeScore, SyncPush, UserSettings } from '../api/generated/types.gen';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type Stored,
} from '../domain/records';

export type RecordLists = { [Name in CollectionName]: Stored<RecordOf<Name>>[] };

/** Records of all seven types. */
export interface ChangeSet {
  records: RecordLists;
  settings: Stored<UserSettings> | null;
}

export type SyncedRecord = Stored<{ updatedAt: string }>;

export function buildRecordLists(
  getRecords: <Name extends CollectionName>(name: Name) => Stored<RecordOf<Name>>[],
): RecordLists {
  return {
    customWords: getRecords('customWords'),
    cards: getRecords('cards'),
    studyLogs: getRecords('studyLogs'),
    focusSessions: getRecords('focusSessions'),
    challengeScores: getRecords('challengeScores'),
    paperAttempts: getRecords('paperAttempts'),
  };
}

export function countChanges({ records, settings }: ChangeSet): number {
  const settingsCount = settings === null ? 0 : 1;
  return COLLECTION_NAMES.reduce((count, name) => count + records[name].length, settingsCount);
}

export function filterChanges(
  { records, settings }: ChangeSet,
  isIncluded: (record: SyncedRecord) => boolean,
): ChangeSet {
  return {
    settings: settings !== null && isIncluded(settings) ? settings : null,
    records: buildRecordLists((name) => records[name].filter(isIncluded)),
  };
}

/** Takes the settings first, and custom words before their cards. */
export function limitChanges(changes: ChangeSet, maxCount: number): ChangeSet {
  let visitedCount = 0;
  return filterChanges(changes, () => {
    visitedCount += 1;
    return visitedCount <= maxCount;
  });
}

export function updateChanges(
  { records, settings }: ChangeSet,
  fields: Partial<SyncedRecord>,
): ChangeSet {
  return {
    settings: settings && { ...settings, ...fields },
    records: buildRecordLists((name) => records[name].map((record) => ({ ...record, ...fields }))),
  };
}

/** `at` is device time, and the server rejects a score from the future. */
function limitScoreTime(score: ChallengeScore): ChallengeScore {
  return score.at > score.updatedAt ? { ...score, at: score.updatedAt } : score;
}

export function buildPushBody(changes: ChangeSet): SyncPush {
  // JSON omits an undefined field.
  const { records, settings } = updateChanges(changes, { syncStatus: undefined });
  const challengeScores = records.challengeScores.map(limitScoreTime);
  return { ...records, challengeScores, settings: settings ?? undefined };
}
