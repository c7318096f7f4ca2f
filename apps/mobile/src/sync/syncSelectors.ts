import { createSelector } from '../store/createSelector';
import { memoizeByShard } from '../store/records/collection';
import type { RootState } from '../store/rootReducer';
import { selectSettings } from '../store/settings/settingsSlice';
import {
  buildRecordLists,
  type ChangeSet,
  countChanges,
  filterChanges,
  type SyncedRecord,
} from './changeSet';

const listUnsyncedRecords = memoizeByShard(<Value extends SyncedRecord>(shard: Value[]) =>
  shard.filter((record) => record.syncStatus !== 'synced'),
);

/** The pending and the rejected records, which exist only on this device. */
export const selectUnsyncedChanges = createSelector(
  [(state: RootState) => state.records, selectSettings],
  (records, settings): ChangeSet => ({
    records: buildRecordLists((name) => listUnsyncedRecords(records[name])),
    settings: settings.syncStatus === 'synced' ? null : settings,
  }),
);

export const selectPendingChanges = createSelector([selectUnsyncedChanges], (changes) =>
  filterChanges(changes, (record) => record.syncStatus === 'pending'),
);

export const selectRejectedChanges = createSelector([selectUnsyncedChanges], (changes) =>
  filterChanges(changes, (record) => record.syncStatus === 'rejected'),
);

export function selectPendingCount(state: RootState): number {
  return countChanges(selectPendingChanges(state));
}
