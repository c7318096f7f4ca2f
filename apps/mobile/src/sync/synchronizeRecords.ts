import { toRequestFailure } from '../api/errors';
import { selectSessionId } from '../store/account/accountSlice';
import { syncFailed, syncStarted } from '../store/sync/syncActivitySlice';
import { syncSucceeded } from '../store/sync/syncSlice';
import type { AppThunk } from '../store/types';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { selectPendingCount } from './syncSelectors';
import { assertSession } from './syncThunks';

/**
 * Runs one sync, and rejects if it fails. Does nothing while signed out. Calls must not overlap;
 * in the app, dispatch `syncRequested` and `startSync` runs them sequentially.
 */
export function synchronizeRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const sessionId = selectSessionId(getState());
    if (sessionId === null) {
      return;
    }
    dispatch(syncStarted());
    try {
      const isFirstSync = !getState().sync.hasCompletedFirstPull;
      if (isFirstSync) {
        await dispatch(pullChanges(sessionId));
      }
      if (!isFirstSync || selectPendingCount(getState()) > 0) {
        await dispatch(pushChanges(sessionId));
        await dispatch(pullChanges(sessionId));
      }
      dispatch(assertSession(sessionId));
      dispatch(syncSucceeded(services.clock.getNowMs()));
    } catch (error) {
      dispatch(assertSession(sessionId));
      dispatch(syncFailed(toRequestFailure(error).code));
      throw error;
    }
  };
}
