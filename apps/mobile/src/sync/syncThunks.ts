import { SessionEndedError } from '../api/errors';
import { selectSessionId } from '../store/account/accountSlice';
import { recordsStored } from '../store/records/recordsSlice';
import { settingsStored } from '../store/settings/settingsSlice';
import { syncRequested } from '../store/sync/syncActivitySlice';
import { clockOffsetMeasured } from '../store/sync/syncSlice';
import type { AppThunk } from '../store/types';
import { type ChangeSet, countChanges, updateChanges } from './changeSet';
import { selectRejectedChanges } from './syncSelectors';

/** Dispatch after each `await`, before storing its result. */
export function assertSession(sessionId: string): AppThunk {
  return (_dispatch, getState) => {
    if (selectSessionId(getState()) !== sessionId) {
      throw new SessionEndedError();
    }
  };
}

export function storeChanges(changes: ChangeSet): AppThunk {
  return (dispatch) => {
    if (countChanges(changes) > 0) {
      dispatch(recordsStored(changes.records));
    }
    if (changes.settings !== null) {
      dispatch(settingsStored(changes.settings));
    }
  };
}

export function storeClockOffset(serverTime: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(clockOffsetMeasured(Date.parse(serverTime) - services.clock.getNowMs()));
  };
}

/** Unlike an automatic sync, this also sends the rejected records once more. */
export function requestManualSync(): AppThunk {
  return (dispatch, getState) => {
    const rejectedChanges = selectRejectedChanges(getState());
    dispatch(storeChanges(updateChanges(rejectedChanges, { syncStatus: 'pending' })));
    dispatch(syncRequested());
  };
}
