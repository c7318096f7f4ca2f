import type { PaperDraft } from '../../domain/paperDraft';
import type { SubmittedAttempt } from '../../domain/paperScore';
import { compareTimestamps } from '../../domain/time';
import { createSelector } from '../createSelector';
import { findRecord } from '../records/collection';
import { selectPaperAttempts } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';

const NO_ATTEMPTS: SubmittedAttempt[] = [];

/**
 * Most recently changed first. Excludes a draft whose attempt is stored, which remains when the
 * app is killed between the two writes of a submission.
 */
export const selectDrafts = createSelector(
  [(state: RootState) => state.papers.drafts, (state: RootState) => state.records.paperAttempts],
  (drafts, attempts) =>
    drafts
      .filter((draft) => findRecord(attempts, draft.id) === undefined)
      .sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt)),
);

export function selectDraft(state: RootState, paperId: string): PaperDraft | undefined {
  return selectDrafts(state).find((draft) => draft.paperId === paperId);
}

const selectSubmittedAttempts = createSelector([selectPaperAttempts], (attempts) =>
  attempts
    .filter((attempt): attempt is typeof attempt & SubmittedAttempt => attempt.submittedAt !== null)
    .sort((first, second) => compareTimestamps(second.submittedAt, first.submittedAt)),
);

const selectAttemptsByPaperId = createSelector([selectSubmittedAttempts], (attempts) => {
  const attemptsByPaperId = new Map<string, SubmittedAttempt[]>();
  for (const attempt of attempts) {
    const paperAttempts = attemptsByPaperId.get(attempt.paperId) ?? [];
    paperAttempts.push(attempt);
    attemptsByPaperId.set(attempt.paperId, paperAttempts);
  }
  return attemptsByPaperId;
});

/** Newest first. */
export function selectAttemptsOfPaper(state: RootState, paperId: string): SubmittedAttempt[] {
  return selectAttemptsByPaperId(state).get(paperId) ?? NO_ATTEMPTS;
}

export function selectAttempt(state: RootState, attemptId: string): SubmittedAttempt | undefined {
  return selectSubmittedAttempts(state).find((attempt) => attempt.id === attemptId);
}

/** The study log of an attempt has the attempt's id. */
export function selectAttemptSeconds(state: RootState, attemptId: string): number | undefined {
  return findRecord(state.records.studyLogs, attemptId)?.durationSeconds;
}
