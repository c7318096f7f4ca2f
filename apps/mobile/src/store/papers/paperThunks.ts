import type { Paper } from '../../api/generated/types.gen';
import {
  createDraft,
  getDraftPosition,
  getSectionStatus,
  moveToNextSection,
  type PaperDraft,
  startSectionTimer,
} from '../../domain/paperDraft';
import { buildSubmission } from '../../domain/paperScore';
import { toTimestamp } from '../../domain/time';
import { selectIsPremium } from '../premium/premiumSlice';
import { createRecordId, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { readCachedPaper } from './paperCache';
import { selectDraft, selectDrafts } from './paperSelectors';
import { draftRemoved, draftSaved } from './papersSlice';

/** `answers` holds only the changed answers. */
export type DraftEdit = Partial<
  Pick<PaperDraft, 'answers' | 'questionIndex' | 'flaggedQuestionIds'>
>;

/** Starts the next section of the paper's draft, or the first section of a new attempt. */
export function startSection(paper: Paper): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    const draft = selectDraft(getState(), paper.id) ?? createDraft(createRecordId(), paper, nowMs);
    if (getSectionStatus(draft, nowMs) === 'notStarted') {
      dispatch(draftSaved(startSectionTimer(draft, paper, nowMs)));
    }
  };
}

/** Stores `edit` and adds `elapsedMs` of study time. Ignored unless the section is running. */
export function editDraft(paperId: string, edit: DraftEdit, elapsedMs: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    const draft = selectDraft(getState(), paperId);
    if (draft === undefined || getSectionStatus(draft, nowMs) !== 'running') {
      return;
    }
    dispatch(
      draftSaved({
        ...draft,
        ...edit,
        answers: { ...draft.answers, ...edit.answers },
        durationMs: draft.durationMs + Math.max(0, elapsedMs),
        updatedAt: toTimestamp(nowMs),
      }),
    );
  };
}

/** Ends the started section. Ending the last one submits the paper, at its deadline if earlier. */
export function endSection(paper: Paper): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    const draft = selectDraft(getState(), paper.id);
    if (draft === undefined || draft.sectionEndsAt === null) {
      return;
    }
    if (!getDraftPosition(draft, paper).isLastSection) {
      dispatch(draftSaved(moveToNextSection(draft, nowMs)));
      return;
    }
    const submittedAtMs = Math.min(nowMs, Date.parse(draft.sectionEndsAt));
    const { attempt, log } = buildSubmission(draft, paper, submittedAtMs);
    dispatch(saveRecords({ paperAttempts: [attempt], studyLogs: [log] }));
    dispatch(draftRemoved({ paperId: paper.id }));
  };
}

/** Leaves a draft unchanged while its paper is locked or missing from the cache. */
export function endExpiredSections(): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!selectIsPremium(getState())) {
      return;
    }
    const nowMs = services.clock.getNowMs();
    selectDrafts(getState())
      .filter((draft) => getSectionStatus(draft, nowMs) === 'expired')
      .flatMap((draft) => readCachedPaper(services.cacheStorage, draft.paperId) ?? [])
      .forEach((paper) => dispatch(endSection(paper)));
  };
}
