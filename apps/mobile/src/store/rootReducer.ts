import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { accountReducer } from './account/accountSlice';
import { clockReducer } from './clock/clockSlice';
import { contentReducer } from './content/contentSlice';
import { audioReducer } from './focus/audioSlice';
import { focusReducer } from './focus/focusSlice';
import { papersReducer } from './papers/papersSlice';
import { storageStatusReducer } from './persistence/storageStatusSlice';
import { premiumReducer } from './premium/premiumSlice';
import { recordsReducer } from './records/recordsSlice';
import { preferencesReducer } from './settings/preferencesSlice';
import { settingsReducer } from './settings/settingsSlice';
import { liveUpdatesReducer } from './sync/liveUpdatesSlice';
import { syncActivityReducer } from './sync/syncActivitySlice';
import { syncReducer } from './sync/syncSlice';

const combinedReducer = combineReducers({
  account: accountReducer,
  audio: audioReducer,
  clock: clockReducer,
  content: contentReducer,
  focus: focusReducer,
  liveUpdates: liveUpdatesReducer,
  papers: papersReducer,
  preferences: preferencesReducer,
  premium: premiumReducer,
  records: recordsReducer,
  settings: settingsReducer,
  storageStatus: storageStatusReducer,
  sync: syncReducer,
  syncActivity: syncActivityReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Erases everything about the learner, in memory and on disk. Downloaded books stay. */
export const learnerDataCleared = createAction('learnerDataCleared');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state !== undefined && learnerDataCleared.match(action)) {
    return combinedReducer({ clock: state.clock, content: state.content }, action);
  }
  return combinedReducer(state, action);
}
