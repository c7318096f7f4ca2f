import type { Card, RecordType, RejectedRecord, SyncPull } from '../api/generated/types.gen';
import { type CollectionName, getRecordId, type RecordOf, type Stored } from '../domain/records';
import { findRecord } from '../store/records/collection';
import type { RecordsState } from '../store/records/recordsSlice';
import type { RootState } from '../store/rootReducer';
import { buildRecordLists, type ChangeSet, type SyncedRecord } from './changeSet';

/** Returns the records of `sent` that are unchanged since the push, with their new status. */
export function mergePushResult(
  { records, settings }: RootState,
  sent: ChangeSet,
  rejectedRecords: RejectedRecord[],
): ChangeSet {
  const rejectedKeys = new Set(rejectedRecords.map(({ recordType, id }) => `${recordType}/${id}`));

  function getSyncStatus(recordType: RecordType, id: string | null): 'rejected' | 'synced' {
    return rejectedKeys.has(`${recordType}/${id}`) ? 'rejected' : 'synced';
  }

  return {
    records: buildRecordLists((name) =>
      sent.records[name]
        .filter((record) => findRecord(records[name], getRecordId(record)) === record)
        .map((record) => ({ ...record, syncStatus: getSyncStatus(name, getRecordId(record)) })),
    ),
    settings:
      settings === sent.settings
        ? { ...settings, syncStatus: getSyncStatus('settings', null) }
        : null,
  };
}

function isReplacedByPull(local: SyncedRecord | undefined, pulled: { updatedAt: string }): boolean {
  return (
    local === undefined || local.syncStatus === 'synced' || local.updatedAt <= pulled.updatedAt
  );
}

/**
 * A pulled custom word may have overwritten a tombstone that this device never received. The
 * server has then dropped the word's card, so the device sends its copy again.
 */
function listCardsToResend(records: RecordsState, page: SyncPull): Stored<Card>[] {
  const pulledIds = new Set(page.cards.filter((card) => card.isCustom).map(getRecordId));
  return page.customWords
    .filter((word) => !word.deleted && !pulledIds.has(word.id))
    .flatMap((word) => findRecord(records.cards, word.id) ?? [])
    .filter((card) => card.syncStatus === 'synced')
    .map((card) => ({ ...card, syncStatus: 'pending' }));
}

/** Returns the records to store for one pulled page. */
export function mergePullPage({ records, settings, sync }: RootState, page: SyncPull): ChangeSet {
  const acceptedRecords = buildRecordLists(<Name extends CollectionName>(name: Name) => {
    const pulledRecords: RecordOf<Name>[] = page[name];
    return pulledRecords
      .filter((record) => isReplacedByPull(findRecord(records[name], getRecordId(record)), record))
      .map((record) => ({ syncStatus: 'synced' as const, ...record }));
  });
  return {
    records: {
      ...acceptedRecords,
      cards: acceptedRecords.cards.concat(listCardsToResend(records, page)),
    },
    settings:
      page.settings && (!sync.hasCompletedFirstPull || isReplacedByPull(settings, page.settings))
        ? { ...page.settings, syncStatus: 'synced' }
        : null,
  };
}

/** True when `changes` restore a custom word that this device deleted together with its card. */
export function hasRestoredWord({ records }: RootState, changes: ChangeSet): boolean {
  return changes.records.customWords.some(
    (word) => !word.deleted && findRecord(records.customWords, word.id)?.deleted,
  );
}
