import type { Card } from '../../api/generated/types.gen';
import {
  type BookProgress,
  countProgressByBook,
  EMPTY_BOOK_PROGRESS,
} from '../../domain/bookProgress';
import type { WordsById } from '../../domain/studyQueue';
import { convertCustomWord, type StudyWord } from '../../domain/studyWord';
import { createSelector } from '../createSelector';
import { selectIsPremium } from '../premium/premiumSlice';
import { memoizeByShard } from '../records/collection';
import { selectCardCollection, selectCards, selectCustomWords } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import {
  type BookContent,
  selectBook,
  selectBookContent,
  selectBookDownload,
  selectCatalog,
  selectContentByBookId,
} from './contentSlice';

export function selectIsBookLocked(state: RootState, bookId: string): boolean {
  return selectBook(state, bookId)?.premium === true && !selectIsPremium(state);
}

export function selectIsDownloadNeeded(state: RootState, bookId: string): boolean {
  const book = selectBook(state, bookId);
  return (
    book !== undefined &&
    book.version !== selectBookContent(state, bookId)?.version &&
    !selectIsBookLocked(state, bookId) &&
    selectBookDownload(state, bookId)?.status !== 'downloading'
  );
}

export function selectRequiredBookIds(state: RootState): string[] {
  const bookIds = new Set([
    selectActiveBookId(state),
    ...selectCards(state).map((card) => card.bookId),
    ...Object.keys(selectContentByBookId(state)),
  ]);
  return [...bookIds].filter((bookId) => bookId !== null);
}

/** The downloaded, unlocked books, in catalog order. */
export const selectAvailableContents = createSelector(
  [selectCatalog, selectContentByBookId, selectIsPremium],
  (catalog, contentByBookId, isPremium) =>
    (catalog ?? [])
      .filter((book) => isPremium || !book.premium)
      .flatMap((book) => contentByBookId[book.id] ?? []),
);

/** Custom words, then the words of the available books. */
export const selectAvailableWords = createSelector(
  [selectCustomWords, selectAvailableContents],
  (customWords, contents): StudyWord[] =>
    customWords.map(convertCustomWord).concat(...contents.map((content) => content.words)),
);

export const selectWordsById = createSelector([selectAvailableWords], (words): WordsById => {
  const wordsById = new Map<string, StudyWord>();
  words.forEach((word) => wordsById.set(word.id, word));
  return wordsById;
});

/** A locked book keeps its progress; a word that was removed from its book does not count. */
const selectCountedCards = createSelector(
  [selectCardCollection, selectAvailableContents, selectWordsById],
  memoizeByShard((cards: Card[], contents: BookContent[], wordsById: WordsById) => {
    const availableBookIds = new Set<string | null>(contents.map((content) => content.bookId));
    return cards.filter((card) => wordsById.has(card.wordId) || !availableBookIds.has(card.bookId));
  }),
);

const selectProgressByBook = createSelector([selectCountedCards], countProgressByBook);

export function selectBookProgress(state: RootState, bookId: string): BookProgress {
  return selectProgressByBook(state).get(bookId) ?? EMPTY_BOOK_PROGRESS;
}
