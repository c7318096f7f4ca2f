import { getChartPeriod, type PeriodUnit } from '../../domain/period';
import {
  countCardsByState,
  findFirstRecordDate,
  forecastDueCounts,
  listDailyTotals,
} from '../../domain/statistics';
import { selectToday } from '../clock/clockSlice';
import { createSelector } from '../createSelector';
import { selectFocusSessions } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectActiveBookId } from '../settings/settingsSlice';
import { selectLearnedItems, selectLogsByDate, selectRemainingWork } from '../study/studySelectors';
import { selectCustomWordProgress } from '../words/customWordSelectors';

export function selectHasRecords(state: RootState): boolean {
  return selectLogsByDate(state).size > 0 || selectFocusSessions(state).length > 0;
}

export const selectFirstRecordDate = createSelector(
  [selectLogsByDate, selectFocusSessions, selectToday],
  (logsByDate, sessions, today) => findFirstRecordDate([...logsByDate.keys()], sessions, today),
);

export const selectChartDays = createSelector(
  [
    selectLogsByDate,
    selectFocusSessions,
    (_state: RootState, unit: PeriodUnit) => unit,
    (_state: RootState, _unit: PeriodUnit, localDate: string) => localDate,
  ],
  (logsByDate, sessions, unit, localDate) =>
    listDailyTotals(logsByDate, sessions, getChartPeriod(unit, localDate)),
);

const selectLearnedCards = createSelector([selectLearnedItems], (items) =>
  items.map((item) => item.card),
);

function selectNewCustomWordCount(state: RootState): number {
  return selectCustomWordProgress(state).newCount;
}

/** A word has no stored card before its first answer, so `new` is counted from the words. */
export const selectCardCounts = createSelector(
  [
    selectLearnedCards,
    (state: RootState) => selectRemainingWork(state, selectActiveBookId(state)).upcomingCount,
    selectNewCustomWordCount,
  ],
  (cards, upcomingCount, newCustomWordCount) => ({
    ...countCardsByState(cards),
    new: upcomingCount + newCustomWordCount,
  }),
);

export const selectDueForecast = createSelector(
  [selectLearnedCards, selectNewCustomWordCount, selectToday],
  forecastDueCounts,
);
