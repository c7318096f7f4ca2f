import { test as base, expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import WebSocket from 'ws';

import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import type { TestAccount } from '../../dev/server/routes';
import type { AuthSession } from '../../src/api/generated/types.gen';
import { zAuthSession } from '../../src/api/generated/zod.gen';
import {
  createServerConnection,
  type ServerConnection,
  type Socket,
} from '../../src/services/server';
import { API_URL } from './addresses';
import { createEmailAddress, readLoginCode } from './mail';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

export interface ContractOptions {
  serverName: 'django' | 'inMemory';
}

interface SignedInClient extends AuthSession {
  api: AxiosInstance;
}

interface RecordedSocket {
  /** The `type` of each received message, then `closed <code>`. */
  events: string[];
  sendMessage(message: object): void;
}

interface Fixtures {
  server: { connection: ServerConnection; readLoginCode(email: string): Promise<string> | string };
  /** An anonymous client. No client throws on an error status. */
  api: AxiosInstance;
  /** A new account. */
  account: SignedInClient;
  signIn(email?: string): Promise<SignedInClient>;
  signInAsTestAccount(account: TestAccount): Promise<SignedInClient>;
  /** Resolves when the server has accepted or rejected the `authenticate` message. */
  connectSocket(accessToken: string, clientId?: string): Promise<RecordedSocket>;
}

function createClient(connection: ServerConnection, accessToken?: string): AxiosInstance {
  return axios.create({
    baseURL: connection.baseUrl,
    adapter: connection.httpAdapter,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
    validateStatus: null,
  });
}

function createSignedInClient(connection: ServerConnection, responseBody: unknown): SignedInClient {
  const session = zAuthSession.parse(responseBody);
  return { ...session, api: createClient(connection, session.accessToken) };
}

export const test = base.extend<ContractOptions & Fixtures>({
  serverName: ['django', { option: true }],

  server({ serverName }, provide) {
    if (serverName === 'django') {
      return provide({ connection: createServerConnection(API_URL), readLoginCode });
    }
    const { connection, getLoginCode } = createInMemoryServer();
    return provide({ connection, readLoginCode: getLoginCode });
  },

  api: ({ server }, provide) => provide(createClient(server.connection)),

  account: async ({ signIn }, provide) => provide(await signIn()),

  signIn: ({ api, server }, provide) =>
    provide(async (email = createEmailAddress()) => {
      await api.post('/auth/code', { email });
      const code = await server.readLoginCode(email);
      const response = await api.post('/auth/verify', { email, code });
      return createSignedInClient(server.connection, response.data);
    }),

  signInAsTestAccount: ({ api, server }, provide) =>
    provide(async (account) => {
      const response = await api.post('/dev/login', { account });
      return createSignedInClient(server.connection, response.data);
    }),

  async connectSocket({ server }, provide) {
    const sockets: Socket[] = [];
    await provide(async (accessToken, clientId = 'listener') => {
      const events: string[] = [];
      const socket = server.connection.openSocket('/ws/updates', {
        onOpen: () => sendMessage({ type: 'authenticate', accessToken, clientId }),
        onMessage: (data) => events.push(JSON.parse(data).type),
        onClose: (code) => events.push(`closed ${code}`),
      });
      function sendMessage(message: object): void {
        socket.send(JSON.stringify(message));
      }
      sockets.push(socket);
      await expect.poll(() => events).not.toEqual([]);
      return { events, sendMessage };
    });
    sockets.forEach((socket) => socket.close());
  },
});

/** The expected value of `toMatchObject` for an error response. */
export function buildErrorResponse(status: number, code: string): Record<string, unknown> {
  return { status, data: { code, detail: expect.any(String) } };
}
