import { customAlphabet } from 'nanoid';

import {
  type CollectionRecord,
  getRecordId,
  type RecordBatch,
  stampLocalEdit,
  type Stored,
} from '../../domain/records';
import type { AppThunk } from '../types';
import { type Collection, findRecord } from './collection';
import { recordsEdited } from './recordsSlice';

const createHexDigits = customAlphabet('0123456789abcdef');
const createVariantDigit = customAlphabet('89ab', 1);

/** A UUID v4, the id format that the server requires. */
export function createRecordId(): string {
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `${createVariantDigit()}${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}

/** Stores local edits with a new `updatedAt` and queues them for sync. */
export function saveRecords(batch: RecordBatch): AppThunk {
  return (dispatch, getState, { services }) => {
    const { records, sync } = getState();
    const nowMs = services.clock.getNowMs();

    function stampEdits<Value extends CollectionRecord>(
      collection: Collection<Value>,
      edits: Value[] = [],
    ): Stored<Value>[] {
      return edits.map((edit) =>
        stampLocalEdit(edit, findRecord(collection, getRecordId(edit)), nowMs + sync.clockOffsetMs),
      );
    }

    dispatch(
      recordsEdited({
        nowMs,
        customWords: stampEdits(records.customWords, batch.customWords),
        cards: stampEdits(records.cards, batch.cards),
        studyLogs: stampEdits(records.studyLogs, batch.studyLogs),
        focusSessions: stampEdits(records.focusSessions, batch.focusSessions),
        challengeScores: stampEdits(records.challengeScores, batch.challengeScores),
        paperAttempts: stampEdits(records.paperAttempts, batch.paperAttempts),
      }),
    );
  };
}
