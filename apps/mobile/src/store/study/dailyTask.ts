import { formatDueTime } from '../../domain/formatting';
import { selectNowMs } from '../clock/clockSlice';
import { selectAvailableContents } from '../content/contentSelectors';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import {
  selectDueItems,
  selectNewWords,
  selectNextDueAt,
  selectRemainingWork,
} from './studySelectors';

/** What the learner can do now. Every status but `pending` is a reason for an empty queue. */
export type DailyTask =
  | { status: 'pending'; dueCount: number; newCount: number }
  | { status: 'noBook' | 'bookUnavailable' | 'bookFinished' | 'goalReached' };

export const selectDailyTask = createSelector(
  [
    selectDueItems,
    selectNewWords,
    selectActiveBookId,
    selectAvailableContents,
    (state: RootState) => selectRemainingWork(state, selectActiveBookId(state)),
  ],
  (dueItems, newWords, activeBookId, contents, { upcomingCount }): DailyTask => {
    if (dueItems.length + newWords.length > 0) {
      return { status: 'pending', dueCount: dueItems.length, newCount: newWords.length };
    }
    if (activeBookId === null) {
      return { status: 'noBook' };
    }
    if (!contents.some((content) => content.bookId === activeBookId)) {
      return { status: 'bookUnavailable' };
    }
    return { status: upcomingCount === 0 ? 'bookFinished' : 'goalReached' };
  },
);

export const selectNextReviewText = createSelector(
  [selectNextDueAt, selectNowMs],
  (dueAt, nowMs) =>
    dueAt === null ? '暂时没有安排复习' : `下一次复习：${formatDueTime(dueAt, nowMs)}`,
);
