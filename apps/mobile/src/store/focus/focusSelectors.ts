import type { PomodoroSettings } from '../../api/generated/types.gen';
import { sumFocusMinutes } from '../../domain/statistics';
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

export const selectTodayFocusMinutes = createSelector(
  [selectFocusSessions, selectToday],
  sumFocusMinutes,
);
