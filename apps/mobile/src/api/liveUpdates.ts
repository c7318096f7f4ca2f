import { z } from 'zod';

import type { ServerConnection } from '../services/server';

const UNAUTHORIZED_CLOSURE_CODE = 4401;

const zServerMessage = z.object({
  type: z.enum(['ready', 'recordsChanged', 'entitlementChanged', 'leaderboardChanged']),
});

export type LiveUpdateType = z.infer<typeof zServerMessage>['type'];

interface LiveConnectionOptions {
  /** The server does not notify the connection whose `clientId` pushed the change. */
  clientId: string;
  loadAccessToken(): Promise<string | undefined>;
  onUpdate(type: LiveUpdateType): void;
  /** Called at most once, and never after `close`. */
  onDisconnect(isUnauthorized: boolean): void;
}

export interface LiveConnection {
  /** Has no effect before the `ready` update. */
  setLeaderboardSubscription(isSubscribed: boolean): void;
  close(): void;
}

/** Returns null for a message that this version of the app does not know. */
function parseUpdateType(data: string): LiveUpdateType | null {
  try {
    return zServerMessage.parse(JSON.parse(data)).type;
  } catch {
    return null;
  }
}

export function openLiveConnection(
  server: ServerConnection,
  { clientId, loadAccessToken, onUpdate, onDisconnect }: LiveConnectionOptions,
): LiveConnection {
  let status: 'connecting' | 'ready' | 'closed' = 'connecting';

  function sendAuthentication(accessToken: string | undefined): void {
    if (status === 'connecting') {
      socket.send(JSON.stringify({ type: 'authenticate', accessToken, clientId }));
    }
  }

  const socket = server.openSocket('/ws/updates', {
    onOpen() {
      loadAccessToken().then(sendAuthentication, () => socket.close());
    },
    onMessage(data) {
      const type = parseUpdateType(data);
      if (status !== 'closed' && type !== null) {
        status = 'ready';
        onUpdate(type);
      }
    },
    onClose(code) {
      if (status !== 'closed') {
        status = 'closed';
        onDisconnect(code === UNAUTHORIZED_CLOSURE_CODE);
      }
    },
  });

  return {
    setLeaderboardSubscription(isSubscribed) {
      if (status === 'ready') {
        const type = isSubscribed ? 'subscribeLeaderboard' : 'unsubscribeLeaderboard';
        socket.send(JSON.stringify({ type }));
      }
    },
    close() {
      status = 'closed';
      socket.close();
    },
  };
}
