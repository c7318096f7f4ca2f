import type { RecordType, UserSettings } from '../../src/api/generated/types.gen';
import type { CollectionName, RecordOf } from '../../src/domain/records';

export type RecordByType = { [Name in CollectionName]: RecordOf<Name> } & {
  settings: UserSettings;
};

export interface Row<Type extends RecordType = RecordType> {
  recordType: Type;
  /** Null for the settings. */
  id: string | null;
  record: RecordByType[Type];
}

/** The synced records of one user. */
export interface RecordTable {
  getLastSequence(): number;
  /** Returns the rows that were stored after `sequence`, oldest first. */
  listRowsAfter(sequence: number): (Row & { sequence: number })[];
  listRecords<Type extends RecordType>(recordType: Type): RecordByType[Type][];
  /** The later `updatedAt` wins, and the stored record wins a tie. */
  storeIfNewer(row: Row): void;
  deleteRow(recordType: RecordType, id: string): void;
}

export function selectRecords<Type extends RecordType>(
  rows: Row[],
  recordType: Type,
): RecordByType[Type][] {
  return rows
    .filter((row): row is Row<Type> => row.recordType === recordType)
    .map((row) => row.record);
}

export function createRecordTable(): RecordTable {
  const rowsByKey = new Map<string, Row & { sequence: number }>();
  let lastSequence = 0;

  return {
    getLastSequence: () => lastSequence,
    listRowsAfter: (sequence) =>
      [...rowsByKey.values()]
        .filter((row) => row.sequence > sequence)
        .sort((first, second) => first.sequence - second.sequence),
    listRecords: (recordType) => selectRecords([...rowsByKey.values()], recordType),
    storeIfNewer(row) {
      const key = `${row.recordType}/${row.id}`;
      const storedRecord = rowsByKey.get(key)?.record;
      if (!storedRecord || Date.parse(row.record.updatedAt) > Date.parse(storedRecord.updatedAt)) {
        lastSequence += 1;
        rowsByKey.set(key, { ...row, sequence: lastSequence });
      }
    },
    deleteRow(recordType, id) {
      rowsByKey.delete(`${recordType}/${id}`);
    },
  };
}
