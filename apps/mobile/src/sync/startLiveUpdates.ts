import { type LiveConnection, type LiveUpdateType, openLiveConnection } from '../api/liveUpdates';
import type { Unsubscribe } from '../services/device';
import { selectSessionId } from '../store/account/accountSlice';
import { observeState } from '../store/observeState';
import {
  entitlementChanged,
  leaderboardChanged,
  selectIsLeaderboardOpen,
} from '../store/sync/liveUpdatesSlice';
import { syncRequested } from '../store/sync/syncActivitySlice';
import type { AppRuntime } from '../store/types';
import { calculateRetryDelayMs } from './backoff';

const ACTIONS_BY_UPDATE_TYPE = {
  // The server does not replay the notifications from before a connection.
  ready: [syncRequested(), entitlementChanged(), leaderboardChanged()],
  recordsChanged: [syncRequested()],
  entitlementChanged: [entitlementChanged()],
  leaderboardChanged: [leaderboardChanged()],
};

/** Keeps the WebSocket open while the app is signed in, online and in the foreground. */
export function startLiveUpdates({ store, services }: AppRuntime): Unsubscribe {
  const { lifecycle, network, server, tokenStorage } = services;
  let connection: LiveConnection | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleUpdate(type: LiveUpdateType): void {
    failureCount = 0;
    if (type === 'ready' && selectIsLeaderboardOpen(store.getState())) {
      connection?.setLeaderboardSubscription(true);
    }
    ACTIONS_BY_UPDATE_TYPE[type].forEach((action) => store.dispatch(action));
  }

  function handleDisconnect(isUnauthorized: boolean): void {
    failureCount += 1;
    const delayMs = calculateRetryDelayMs(failureCount, services.getRandom());
    reconnectTimer = setTimeout(resetConnection, delayMs);
    if (isUnauthorized) {
      // The 401 of this sync refreshes the tokens for the next connection, or signs out.
      store.dispatch(syncRequested());
    }
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = undefined;
  }

  function resetConnection(): void {
    closeConnection();
    const sessionId = selectSessionId(store.getState());
    if (sessionId !== null && lifecycle.isForeground() && network.isOnline()) {
      connection = openLiveConnection(server, {
        clientId: sessionId,
        loadAccessToken: async () => (await tokenStorage.loadTokens())?.accessToken,
        onUpdate: handleUpdate,
        onDisconnect: handleDisconnect,
      });
    }
  }

  const subscriptions = [
    observeState(store, selectSessionId, resetConnection),
    observeState(store, selectIsLeaderboardOpen, (isOpen) =>
      connection?.setLeaderboardSubscription(isOpen),
    ),
    lifecycle.subscribe(resetConnection),
    network.subscribe(resetConnection),
  ];
  resetConnection();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeConnection();
  };
}
