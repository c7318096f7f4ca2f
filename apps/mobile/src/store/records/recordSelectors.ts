import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { listRecords } from './collection';

export function selectCardCollection(state: RootState): RootState['records']['cards'] {
  return state.records.cards;
}

export const selectCards = createSelector([selectCardCollection], (cards) => listRecords(cards));

/** Excludes the deleted words that wait for their deletion to sync. */
export const selectCustomWords = createSelector(
  [(state: RootState) => state.records.customWords],
  (customWords) => listRecords(customWords).filter((word) => !word.deleted),
);

export const selectStudyLogs = createSelector(
  [(state: RootState) => state.records.studyLogs],
  (studyLogs) => listRecords(studyLogs),
);

export const selectFocusSessions = createSelector(
  [(state: RootState) => state.records.focusSessions],
  (focusSessions) => listRecords(focusSessions),
);

export const selectChallengeScores = createSelector(
  [(state: RootState) => state.records.challengeScores],
  (challengeScores) => listRecords(challengeScores),
);

export const selectPaperAttempts = createSelector(
  [(state: RootState) => state.records.paperAttempts],
  (paperAttempts) => listRecords(paperAttempts),
);
