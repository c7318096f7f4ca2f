import { getDuplicateKey } from '../../domain/customWord';
import { isScheduled } from '../../domain/scheduler';
import { convertCustomWord } from '../../domain/studyWord';
import { compareTimestamps } from '../../domain/time';
import { createSelector } from '../createSelector';
import { selectCards, selectCustomWords } from '../records/recordSelectors';

/** Newest first. */
export const selectSortedCustomWords = createSelector([selectCustomWords], (words) =>
  [...words]
    .sort((first, second) => compareTimestamps(second.createdAt, first.createdAt))
    .map(convertCustomWord),
);

export const selectDuplicateKeys = createSelector(
  [selectCustomWords],
  (words): ReadonlySet<string> => new Set(words.map(getDuplicateKey)),
);

export const selectCustomWordProgress = createSelector(
  [selectCustomWords, selectCards],
  (words, allCards) => {
    const wordIds = new Set(words.map((word) => word.id));
    const cards = allCards.filter((card) => card.isCustom && wordIds.has(card.wordId));
    const learningCount = cards.filter(isScheduled).length;
    const masteredCount = cards.filter((card) => card.state === 'mastered').length;
    return { learningCount, masteredCount, newCount: words.length - learningCount - masteredCount };
  },
);
