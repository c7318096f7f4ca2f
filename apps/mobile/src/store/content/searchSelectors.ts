import { buildSearchIndex } from '../../domain/search';
import { getSpellingKey, type StudyWord } from '../../domain/studyWord';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectAvailableWords } from './contentSelectors';

export const selectSearchIndex = createSelector([selectAvailableWords], buildSearchIndex);

/** The same word in the other available books. */
export const selectOtherCopies = createSelector(
  [selectAvailableWords, (_state: RootState, word: StudyWord) => word],
  (words, word) =>
    words.filter(
      (other) =>
        other.kana === word.kana &&
        other.id !== word.id &&
        getSpellingKey(other) === getSpellingKey(word),
    ),
);
