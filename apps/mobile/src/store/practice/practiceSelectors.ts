import { type PracticeSource, sortPracticePool } from '../../domain/practicePool';
import { isLearned } from '../../domain/scheduler';
import { joinCardsWithWords } from '../../domain/studyQueue';
import type { StudyItem } from '../../domain/studyWord';
import { selectNowMs } from '../clock/clockSlice';
import { selectWordsById } from '../content/contentSelectors';
import { createSelector } from '../createSelector';
import { selectCards } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import { selectDueItems, selectWrongItems } from '../study/studySelectors';

const selectActiveBookItems = createSelector(
  [selectCards, selectWordsById, selectActiveBookId],
  (cards, wordsById, bookId) =>
    joinCardsWithWords(
      cards.filter((card) => !card.isCustom && card.bookId === bookId && isLearned(card)),
      wordsById,
    ),
);

export function selectSourceItems(state: RootState, source: PracticeSource): StudyItem[] {
  switch (source) {
    case 'learned':
      return selectActiveBookItems(state);
    case 'due':
      return selectDueItems(state);
    case 'wrong':
      return selectWrongItems(state);
  }
}

/** The words of `source` in the order that a round takes them. */
export const selectPracticePool = createSelector(
  [selectSourceItems, selectNowMs],
  sortPracticePool,
);
