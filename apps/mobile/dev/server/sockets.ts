import type { Socket, SocketHandlers } from '../../src/services/server';

const NORMAL_CLOSURE_CODE = 1000;
const UNAUTHORIZED_CLOSURE_CODE = 4401;

interface Client {
  handlers: SocketHandlers;
  session: { userId: string; accessToken: string; clientId: string } | null;
  isSubscribedToLeaderboard: boolean;
}

export interface SocketServer {
  openSocket(path: string, handlers: SocketHandlers): Socket;
  notifyRecordsChanged(userId: string, excludedClientId?: string): void;
  notifyEntitlementChanged(userId: string): void;
  notifyLeaderboardChanged(): void;
  /** Closes each socket whose token has expired or whose user was deleted. */
  closeUnauthorizedSockets(): void;
}

/** `findUserId` returns null for an invalid token. Handlers run asynchronously, in order. */
export function createSocketServer(
  findUserId: (accessToken: string) => string | null,
): SocketServer {
  const clients = new Set<Client>();

  function sendMessage(client: Client, type: string): void {
    Promise.resolve(JSON.stringify({ type })).then(client.handlers.onMessage);
  }

  function closeClient(client: Client, code: number): void {
    if (clients.delete(client)) {
      Promise.resolve(code).then(client.handlers.onClose);
    }
  }

  function closeUnauthorizedSockets(): void {
    for (const client of clients) {
      if (client.session !== null && findUserId(client.session.accessToken) === null) {
        closeClient(client, UNAUTHORIZED_CLOSURE_CODE);
      }
    }
  }

  function broadcastMessage(type: string, isRecipient: (client: Client) => boolean): void {
    closeUnauthorizedSockets();
    [...clients].filter(isRecipient).forEach((client) => sendMessage(client, type));
  }

  function handleMessage(client: Client, data: string): void {
    const { type, accessToken, clientId } = JSON.parse(data);
    if (client.session !== null) {
      if (type === 'subscribeLeaderboard' || type === 'unsubscribeLeaderboard') {
        client.isSubscribedToLeaderboard = type === 'subscribeLeaderboard';
      }
      return;
    }
    const userId = type === 'authenticate' ? findUserId(accessToken) : null;
    if (userId === null) {
      closeClient(client, UNAUTHORIZED_CLOSURE_CODE);
      return;
    }
    client.session = { userId, accessToken, clientId };
    sendMessage(client, 'ready');
  }

  return {
    openSocket(_path, handlers) {
      const client: Client = { handlers, session: null, isSubscribedToLeaderboard: false };
      clients.add(client);
      Promise.resolve().then(() => clients.has(client) && handlers.onOpen());
      return {
        send: (data) => clients.has(client) && handleMessage(client, data),
        close: () => closeClient(client, NORMAL_CLOSURE_CODE),
      };
    },
    notifyRecordsChanged: (userId, excludedClientId) =>
      broadcastMessage(
        'recordsChanged',
        ({ session }) => session?.userId === userId && session.clientId !== excludedClientId,
      ),
    notifyEntitlementChanged: (userId) =>
      broadcastMessage('entitlementChanged', ({ session }) => session?.userId === userId),
    notifyLeaderboardChanged: () =>
      broadcastMessage('leaderboardChanged', (client) => client.isSubscribedToLeaderboard),
    closeUnauthorizedSockets,
  };
}
