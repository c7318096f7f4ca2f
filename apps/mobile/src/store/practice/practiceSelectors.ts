import {
  deferAnsweredWords,
  getModeStatus,
  PRACTICE_MODES,
  type PracticeSource,
  type RoundWords,
  sortPracticePool,
} from '../../domain/practicePool';
import { isLearned } from '../../domain/scheduler';
import type { StudyItem, StudyWord } from '../../domain/studyWord';
import { selectNowMs } from '../clock/clockSlice';
import { selectAvailableContents } from '../content/contentSelectors';
import { createSelector } from '../createSelector';
import { selectChallengeScores } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import { selectDueItems, selectLearnedItems, selectWrongItems } from '../study/studySelectors';

/** Twice the questions of the longest challenge. */
const PADDING_WORD_COUNT = 300;

const selectActiveBookItems = createSelector(
  [selectLearnedItems, selectActiveBookId],
  (items, bookId) => items.filter(({ card }) => !card.isCustom && card.bookId === bookId),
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

/** Learned words outside `poolItems`, those of the active book first. */
function selectPaddingWords(state: RootState, poolItems: StudyItem[]): StudyWord[] {
  const activeBookId = selectActiveBookId(state);
  const poolCards = new Set(poolItems.map(({ card }) => card));
  return selectPracticePool(state, 'learned')
    .concat(
      selectLearnedItems(state).filter(({ card }) => card.isCustom || card.bookId !== activeBookId),
    )
    .slice(0, poolItems.length + PADDING_WORD_COUNT)
    .filter(({ card }) => !poolCards.has(card))
    .map(({ word }) => word);
}

/** `answeredWordIds` lists the answers of the session's earlier rounds, oldest first. */
export function selectRoundWords(
  state: RootState,
  source: PracticeSource,
  answeredWordIds: string[],
): RoundWords {
  const poolItems = selectPracticePool(state, source);
  const poolWords = poolItems.map(({ word }) => word);
  const paddingWords = source === 'learned' ? [] : selectPaddingWords(state, poolItems);
  const bookIds = new Set(poolWords.map((word) => word.bookId ?? selectActiveBookId(state)));
  const contents = selectAvailableContents(state).filter((content) => bookIds.has(content.bookId));
  return {
    poolWords: deferAnsweredWords(poolWords, answeredWordIds),
    paddingWords: deferAnsweredWords(paddingWords, answeredWordIds),
    bookWords: new Array<StudyWord>().concat(...contents.map((content) => content.words)),
  };
}

/** 0 before the first challenge. */
export const selectBestScore = createSelector([selectChallengeScores], (challengeScores) =>
  challengeScores.reduce((bestScore, { score }) => Math.max(bestScore, score), 0),
);
