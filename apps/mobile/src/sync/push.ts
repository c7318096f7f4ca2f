import { toRequestFailure } from '../api/errors';
import { sendPush } from '../api/sync';
import { MINUTE_MS, toTimestamp } from '../domain/time';
import { cursorCleared } from '../store/sync/syncSlice';
import type { AppThunk } from '../store/types';
import {
  buildPushBody,
  countChanges,
  filterChanges,
  limitChanges,
  updateChanges,
} from './changeSet';
import { mergePushResult } from './merge';
import { selectPendingChanges } from './syncSelectors';
import { assertSession, storeChanges, storeClockOffset } from './syncThunks';

const MAX_PUSH_RECORD_COUNT = 1000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function pushBatches(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const pendingChanges = selectPendingChanges(getState());
    const pendingCount = countChanges(pendingChanges);
    if (pendingCount === 0) {
      return;
    }
    const batch = limitChanges(pendingChanges, MAX_PUSH_RECORD_COUNT);
    const { rejectedRecords } = await sendPush(api, sessionId, buildPushBody(batch));
    dispatch(assertSession(sessionId));
    dispatch(storeChanges(mergePushResult(getState(), batch, rejectedRecords)));
    if (pendingCount > MAX_PUSH_RECORD_COUNT) {
      await dispatch(pushBatches(sessionId));
    }
  };
}

function correctClockSkew(serverTime: string): AppThunk {
  return (dispatch, getState) => {
    const maxUpdatedAt = toTimestamp(Date.parse(serverTime) + MAX_CLOCK_SKEW_MS);
    const skewedChanges = filterChanges(
      selectPendingChanges(getState()),
      (record) => record.updatedAt > maxUpdatedAt,
    );
    dispatch(storeClockOffset(serverTime));
    // A lowered record can lose to a version behind the cursor, which only a full pull returns.
    dispatch(cursorCleared());
    dispatch(storeChanges(updateChanges(skewedChanges, { updatedAt: serverTime })));
  };
}

export function pushChanges(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(pushBatches(sessionId));
    } catch (error) {
      const { code, serverTime } = toRequestFailure(error);
      if (code !== 'clock_skew' || serverTime === undefined) {
        throw error;
      }
      dispatch(assertSession(sessionId));
      dispatch(correctClockSkew(serverTime));
      await dispatch(pushBatches(sessionId));
    }
  };
}
