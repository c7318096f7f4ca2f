import type { Card, Word } from '../../api/generated/types.gen';
import { findRequiredGoal, type RemainingWork } from '../../domain/examPlan';
import { isLearned } from '../../domain/scheduler';
import { getBookPlan } from '../../domain/settings';
import { calculateStreak } from '../../domain/streak';
import { groupLogsByDate, sumActivities } from '../../domain/studyLog';
import {
  buildStudyQueue,
  countAnsweredWords,
  countIntroducedWords,
  findNextDueAt,
  joinCardsWithWords,
  listDueItems,
  listUpcomingWords,
  STUDY_GROUP_SIZE,
  takeNewWords,
  type WordsById,
} from '../../domain/studyQueue';
import type { StudyItem } from '../../domain/studyWord';
import { selectNowMs, selectToday } from '../clock/clockSlice';
import { selectAvailableContents, selectWordsById } from '../content/contentSelectors';
import { createSelector } from '../createSelector';
import { findRecord, memoizeByShard } from '../records/collection';
import {
  selectCardCollection,
  selectCards,
  selectCustomWords,
  selectStudyLogs,
} from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId, selectDailyNewGoal, selectSettings } from '../settings/settingsSlice';

export function selectCard(state: RootState, wordId: string): Card | undefined {
  return findRecord(state.records.cards, wordId);
}

/** Every answered word of the available books and the custom words. */
export const selectLearnedItems = createSelector(
  [selectCardCollection, selectWordsById],
  memoizeByShard((cards: Card[], wordsById: WordsById) =>
    joinCardsWithWords(cards.filter(isLearned), wordsById),
  ),
);

/** Most errors first. */
export const selectWrongItems = createSelector([selectCards, selectWordsById], (cards, wordsById) =>
  joinCardsWithWords(
    cards.filter((card) => card.inWrongList),
    wordsById,
  ).sort((first, second) => second.card.wrongCount - first.card.wrongCount),
);

export const selectDueItems = createSelector(
  [selectCards, selectCustomWords, selectWordsById, selectNowMs],
  listDueItems,
);

export const selectNextDueAt = createSelector(
  [selectCards, selectWordsById, selectNowMs],
  findNextDueAt,
);

/** Each word once, whether it was answered in study or in practice. */
export const selectAnsweredTodayCount = createSelector(
  [selectCards, selectToday],
  countAnsweredWords,
);

export const selectIntroducedTodayCount = createSelector(
  [selectCards, selectWordsById, selectToday],
  countIntroducedWords,
);

/** The words that a book has yet to introduce; none while it is locked or not downloaded. */
const selectUpcomingWords = createSelector(
  [
    (_state: RootState, bookId: string | null) => bookId,
    selectSettings,
    selectAvailableContents,
    selectCards,
    selectWordsById,
  ],
  (bookId, settings, contents, cards, wordsById): Word[] => {
    const content = contents.find((candidate) => candidate.bookId === bookId);
    return content === undefined
      ? []
      : listUpcomingWords(getBookPlan(settings, content.bookId), content.words, cards, wordsById);
  },
);

export const selectRemainingWork = createSelector(
  [selectToday, selectUpcomingWords, selectIntroducedTodayCount],
  (today, upcomingWords, introducedTodayCount): RemainingWork => ({
    today,
    upcomingCount: upcomingWords.length,
    introducedTodayCount,
  }),
);

/** The daily goal that meets the book's target date; null without a date that can be met. */
export const selectPlannedGoal = createSelector(
  [
    selectRemainingWork,
    (state: RootState, bookId: string) => getBookPlan(selectSettings(state), bookId).targetDate,
  ],
  (work, targetDate) => (targetDate === null ? null : findRequiredGoal(work, targetDate)),
);

/** The new words that remain of today's goal. */
export const selectNewWords = createSelector(
  [
    (state: RootState) => selectUpcomingWords(state, selectActiveBookId(state)),
    selectDailyNewGoal,
    selectIntroducedTodayCount,
  ],
  takeNewWords,
);

export function selectStudyQueue(state: RootState): StudyItem[] {
  const dueItems = selectDueItems(state);
  const newWords = dueItems.length < STUDY_GROUP_SIZE ? selectNewWords(state) : [];
  return buildStudyQueue(dueItems, newWords, selectNowMs(state));
}

export const selectLogsByDate = createSelector([selectStudyLogs], groupLogsByDate);

export const selectStreak = createSelector([selectLogsByDate, selectToday], (logsByDate, today) =>
  calculateStreak([...logsByDate.keys()], today),
);

/** Today's study sessions, without practice. */
export const selectTodayActivity = createSelector([selectStudyLogs, selectToday], (logs, today) =>
  sumActivities(logs.filter((log) => log.date === today && log.kind === 'study')),
);
