import moment from 'moment';

import type { PomodoroSettings } from '../../api/generated/types.gen';
import { selectToday } from '../clock/clockSlice';
import { createSelector } from '../createSelector';
import { selectFocusSessions } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';

export function selectPomodoroSettings(state: RootState): PomodoroSettings {
  return selectSettings(state).pomodoro;
}

export function selectReminderTime(state: RootState): string | null {
  return selectSettings(state).reminderTime;
}

/** A session belongs to the local day on which it started. */
export const selectTodayFocusMinutes = createSelector(
  [selectFocusSessions, selectToday],
  (sessions, today) => {
    const dayStart = moment(today).toISOString();
    const dayEnd = moment(today).endOf('day').toISOString();
    return sessions
      .filter(({ startedAt }) => startedAt >= dayStart && startedAt <= dayEnd)
      .reduce((minuteCount, session) => minuteCount + session.actualMin, 0);
  },
);
