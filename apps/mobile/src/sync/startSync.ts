import { toRequestFailure } from '../api/errors';
import { SECOND_MS } from '../domain/time';
import type { Unsubscribe } from '../services/device';
import { selectSessionId } from '../store/account/accountSlice';
import { observeState } from '../store/observeState';
import { selectSettings } from '../store/settings/settingsSlice';
import { selectSyncRequestCount, syncFailed } from '../store/sync/syncActivitySlice';
import type { AppRuntime } from '../store/types';
import { calculateRetryDelayMs } from './backoff';
import { createBookDownloader } from './createBookDownloader';
import { synchronizeRecords } from './synchronizeRecords';
import { selectPendingCount } from './syncSelectors';

const DEBOUNCE_DELAY_MS = 2 * SECOND_MS;

function isDefect(error: unknown): error is Error {
  return ['invalid_response', 'unexpected'].includes(toRequestFailure(error).code);
}

/** Decides when a sync runs, and runs one at a time. */
export function startSync({ store, services }: AppRuntime): Unsubscribe {
  const downloadBooks = createBookDownloader(store);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isQueued = false;
  let isStopped = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(callback, delayMs);
  }

  function canSync(): boolean {
    return !isStopped && selectSessionId(store.getState()) !== null;
  }

  function requestSync(): void {
    if (isRunning) {
      isQueued = true;
    } else if (canSync()) {
      runSync();
    }
  }

  async function runSync(): Promise<void> {
    isRunning = true;
    isQueued = false;
    clearTimeout(timer);
    try {
      await store.dispatch(synchronizeRecords());
      await downloadBooks();
      failureCount = 0;
      debounceSync();
    } catch (error) {
      if (failureCount === 0 && isDefect(error)) {
        services.crashReporter.reportError(error);
      }
      failureCount += 1;
      setTimer(requestSync, calculateRetryDelayMs(failureCount, services.getRandom()));
    }
    isRunning = false;
    if (isQueued) {
      requestSync();
    }
  }

  function syncPendingChanges(): void {
    if (selectPendingCount(store.getState()) > 0) {
      requestSync();
    }
  }

  /** Runs on every answer, so it reads no records. A change does not shorten a retry delay. */
  function debounceSync(): void {
    if (failureCount === 0 && canSync()) {
      setTimer(syncPendingChanges, DEBOUNCE_DELAY_MS);
    }
  }

  function restartSync(): void {
    failureCount = 0;
    requestSync();
  }

  const subscriptions = [
    observeState(store, (state) => state.records, debounceSync),
    observeState(store, selectSettings, debounceSync),
    observeState(store, selectSessionId, restartSync),
    observeState(store, selectSyncRequestCount, requestSync),
    // The system suspends the debounce timer in the background, so leaving the app flushes it.
    services.lifecycle.subscribe((isForeground) =>
      isForeground ? requestSync() : syncPendingChanges(),
    ),
    services.network.subscribe((isOnline) =>
      isOnline ? restartSync() : store.dispatch(syncFailed('offline')),
    ),
  ];
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
