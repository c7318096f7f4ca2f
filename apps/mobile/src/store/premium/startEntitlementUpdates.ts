import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services/device';
import { selectSessionId } from '../account/accountSlice';
import { downloadRequiredBooks } from '../content/contentThunks';
import { observeState } from '../observeState';
import { selectEntitlementRevision } from '../sync/liveUpdatesSlice';
import type { AppRuntime } from '../types';
import {
  markVerificationDelayed,
  queueNewerStoreReceipt,
  updateEntitlement,
} from './entitlementThunks';
import { selectIsPremium, selectOwnReceipt } from './premiumSlice';

/** The delays between the repetitions of an update that failed or left a receipt unresolved. */
const POLL_DELAYS_SECONDS = [1, 2, 4, 8, 15];

/**
 * Keeps the Entitlement current and uploads receipts. One update runs at a time, so an earlier
 * response never replaces a later one.
 */
export function startEntitlementUpdates({ store, services }: AppRuntime): Unsubscribe {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let pollCount = 0;
  let isStoreReadDue = false;
  let status: 'idle' | 'running' | 'rerunRequested' | 'stopped' = 'idle';

  function requestUpdate(): void {
    clearTimeout(pollTimer);
    if (status === 'running') {
      status = 'rerunRequested';
    } else if (status === 'idle' && selectSessionId(store.getState()) !== null) {
      status = 'running';
      store.dispatch(updateEntitlement()).then(handleSuccess, () => finishUpdate(false));
    }
  }

  function handleSuccess(isResolved: boolean): void {
    if (isStoreReadDue) {
      isStoreReadDue = false;
      store.dispatch(queueNewerStoreReceipt());
    }
    finishUpdate(isResolved);
  }

  function finishUpdate(isResolved: boolean): void {
    if (status === 'rerunRequested') {
      status = 'idle';
      requestUpdate();
    } else if (status === 'running') {
      status = 'idle';
      if (!isResolved) {
        schedulePoll();
      }
    }
  }

  function schedulePoll(): void {
    const delaySeconds = POLL_DELAYS_SECONDS[pollCount];
    pollCount += 1;
    if (delaySeconds === undefined) {
      store.dispatch(markVerificationDelayed());
    } else {
      pollTimer = setTimeout(requestUpdate, delaySeconds * SECOND_MS);
    }
  }

  function readServer(): void {
    pollCount = 0;
    requestUpdate();
  }

  function readServerAndStore(): void {
    isStoreReadDue = true;
    readServer();
  }

  const subscriptions = [
    observeState(store, selectSessionId, readServerAndStore),
    observeState(store, selectEntitlementRevision, readServer),
    observeState(
      store,
      selectOwnReceipt,
      (receipt) => receipt?.status === 'queued' && readServer(),
    ),
    // The store may have renewed a membership that expires while the app is open.
    observeState(store, selectIsPremium, (isPremium) =>
      isPremium ? store.dispatch(downloadRequiredBooks()) : readServerAndStore(),
    ),
    services.lifecycle.subscribe((isForeground) => isForeground && readServerAndStore()),
    services.network.subscribe((isOnline) => isOnline && readServerAndStore()),
  ];
  readServerAndStore();

  return () => {
    status = 'stopped';
    clearTimeout(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
