import {
  deferAnsweredWords,
  getModeStatus,
  PRACTICE_MODES,
  type PracticeSource,
  type RoundWords,
  sortPracticePool,
} from '../../domain/practicePool';
import { isLearned } from '../../domain/scheduler';
import { joinCardsWithWords } from '../../domain/studyQueue';
import type { StudyItem, StudyWord } from '../../domain/studyWord';
import { selectNowMs } from '../clock/clockSlice';
import { selectAvailableContents, selectWordsById } from '../content/contentSelectors';
import { createSelector } from '../createSelector';
import { selectCards, selectChallengeScores } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import { selectDueItems, selectLearnedItems, selectWrongItems } from '../study/studySelectors';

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

export const selectModeStatuses = createSelector(
  [selectSourceItems, selectLearnedItems, (_state: RootState, source: PracticeSource) => source],
  (poolItems, learnedItems, source) => {
    // A new custom word is due, and so in the pool, before it is learned.
    const usableWordCount =
      source === 'learned'
        ? poolItems.length
        : learnedItems.length + poolItems.filter(({ card }) => !isLearned(card)).length;
    return PRACTICE_MODES.map((mode) => ({
      mode,
      status: getModeStatus(mode, poolItems, usableWordCount),
    }));
  },
);

/** The learned words outside `poolWords`, those of the active book first. */
function selectPaddingWords(state: RootState, poolWords: StudyWord[]): StudyWord[] {
  const activeBookId = selectActiveBookId(state);
  const poolWordIds = new Set(poolWords.map((word) => word.id));
  return selectPracticePool(state, 'learned')
    .concat(
      selectLearnedItems(state).filter(({ card }) => card.isCustom || card.bookId !== activeBookId),
    )
    .map(({ word }) => word)
    .filter((word) => !poolWordIds.has(word.id));
}

/** `answeredWordIds` lists the answers of the session's earlier rounds, oldest first. */
export function selectRoundWords(
  state: RootState,
  source: PracticeSource,
  answeredWordIds: string[],
): RoundWords {
  const poolWords = selectPracticePool(state, source).map(({ word }) => word);
  const paddingWords = source === 'learned' ? [] : selectPaddingWords(state, poolWords);
  const bookIds = new Set(poolWords.map((word) => word.bookId ?? selectActiveBookId(state)));
  return {
    poolWords: deferAnsweredWords(poolWords, answeredWordIds),
    paddingWords: deferAnsweredWords(paddingWords, answeredWordIds),
    bookWords: selectAvailableContents(state)
      .filter((content) => bookIds.has(content.bookId))
      .flatMap((content) => content.words),
  };
}

/** 0 before the first challenge. */
export const selectBestScore = createSelector([selectChallengeScores], (challengeScores) =>
  challengeScores.reduce((bestScore, { score }) => Math.max(bestScore, score), 0),
);
