import type { SyncPull } from '../api/generated/types.gen';
import { toTimestamp } from './time';

export const COLLECTION_NAMES = [
  'customWords',
  'cards',
  'studyLogs',
  'focusSessions',
  'challengeScores',
  'paperAttempts',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type RecordOf<Name extends CollectionName> = SyncPull[Name][number];

export type CollectionRecord = RecordOf<CollectionName>;

/** A record as the device keeps it: the sync status is written in the same value as the data. */
export type Stored<Value> = Value & { syncStatus: 'pending' | 'synced' | 'rejected' };

export type RecordBatch = { [Name in CollectionName]?: RecordOf<Name>[] };

export type StoredRecordBatch = { [Name in CollectionName]?: Stored<RecordOf<Name>>[] };

export function getRecordId(record: CollectionRecord): string {
  return 'wordId' in record ? record.wordId : record.id;
}

/**
 * Marks a local edit as pending. Its `updatedAt` is later than that of `replacedRecord` even when
 * the clock is behind, so the edit wins the conflict with it.
 */
export function stampLocalEdit<Value extends { updatedAt: string }>(
  record: Value,
  replacedRecord: { updatedAt: string } | undefined,
  serverNowMs: number,
): Stored<Value> {
  const earliestMs = replacedRecord === undefined ? 0 : Date.parse(replacedRecord.updatedAt) + 1;
  const updatedAt = toTimestamp(Math.max(serverNowMs, earliestMs));
  return { ...record, updatedAt, syncStatus: 'pending' };
}
