import { fetchPullPage } from '../api/sync';
import { listRecords } from '../store/records/collection';
import { recordsRemoved } from '../store/records/recordsSlice';
import { cursorCleared, pageStored } from '../store/sync/syncSlice';
import type { AppThunk } from '../store/types';
import { hasRestoredWord, mergePullPage } from './merge';
import { assertSession, storeChanges, storeClockOffset } from './syncThunks';

function purgeSyncedTombstones(): AppThunk {
  return (dispatch, getState) => {
    const wordIds = listRecords(getState().records.customWords)
      .filter((word) => word.deleted && word.syncStatus === 'synced')
      .map((word) => word.id);
    if (wordIds.length > 0) {
      // Two writes in this order: after a kill between them, the tombstones repeat the purge.
      dispatch(recordsRemoved({ cardIds: wordIds }));
      dispatch(recordsRemoved({ customWordIds: wordIds }));
    }
  };
}

/** Pulls and stores every page after the stored cursor. */
export function pullChanges(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const page = await fetchPullPage(api, sessionId, getState().sync.cursor);
    dispatch(assertSession(sessionId));
    dispatch(storeClockOffset(page.serverTime));
    const changes = mergePullPage(getState(), page);

    if (hasRestoredWord(getState(), changes)) {
      // The word's card is behind the cursor, so the pull starts again from the first record.
      dispatch(cursorCleared());
      dispatch(storeChanges(changes));
      return dispatch(pullChanges(sessionId));
    }

    dispatch(storeChanges(changes));
    dispatch(pageStored({ cursor: page.cursor, hasMore: page.hasMore }));
    if (page.hasMore) {
      return dispatch(pullChanges(sessionId));
    }
    dispatch(purgeSyncedTombstones());
  };
}
