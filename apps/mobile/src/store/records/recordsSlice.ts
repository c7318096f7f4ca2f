import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { CollectionName, RecordOf, Stored, StoredRecordBatch } from '../../domain/records';
import { type Collection, createCollection, removeRecords, upsertRecords } from './collection';

export type RecordsState = { [Name in CollectionName]: Collection<Stored<RecordOf<Name>>> };

const initialState: RecordsState = {
  customWords: createCollection(),
  cards: createCollection(),
  studyLogs: createCollection(),
  focusSessions: createCollection(),
  challengeScores: createCollection(),
  paperAttempts: createCollection(),
};

/** Stores the records as given. A local edit goes through `saveRecords` instead. */
export const recordsStored = createAction<StoredRecordBatch>('records/stored');

/** A local edit, with the device time at which it was made. */
export const recordsEdited = createAction<StoredRecordBatch & { nowMs: number }>('records/edited');

/** Only deleted custom words and their cards are ever removed. */
export const recordsRemoved = createAction<{ customWordIds?: string[]; cardIds?: string[] }>(
  'records/removed',
);

/** A plain reducer: `createSlice` would make Immer traverse and freeze every record. */
export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (recordsStored.match(action) || recordsEdited.match(action)) {
    const batch = action.payload;
    return {
      customWords: upsertRecords(state.customWords, batch.customWords),
      cards: upsertRecords(state.cards, batch.cards),
      studyLogs: upsertRecords(state.studyLogs, batch.studyLogs),
      focusSessions: upsertRecords(state.focusSessions, batch.focusSessions),
      challengeScores: upsertRecords(state.challengeScores, batch.challengeScores),
      paperAttempts: upsertRecords(state.paperAttempts, batch.paperAttempts),
    };
  }
  if (recordsRemoved.match(action)) {
    return {
      ...state,
      customWords: removeRecords(state.customWords, action.payload.customWordIds),
      cards: removeRecords(state.cards, action.payload.cardIds),
    };
  }
  return state;
}
