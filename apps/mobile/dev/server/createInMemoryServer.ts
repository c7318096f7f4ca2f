import type { AuthSession, SyncPull, SyncPush } from '../../src/api/generated/types.gen';
import { zSyncPushResult } from '../../src/api/generated/zod.gen';
import { DAY_MS, toTimestamp } from '../../src/domain/time';
import type { Clock } from '../../src/services/device';
import type { ServerConnection } from '../../src/services/server';
import { YEARLY_PRODUCT_ID } from '../fakes/billing';
import { createFakeClock, createFakeNetwork } from '../fakes/device';
import { createSeededRandom } from '../fakes/random';
import { createAccounts, type Accounts } from './accounts';
import { createContentStore, type Content, type ContentStore } from './content';
import { connectThroughNetwork, injectFaults, type Faults } from './faults';
import { createHttpAdapter, dispatchRequest, HttpError, type ServerRequest } from './http';
import { createLoginCodes, type LoginCodes } from './loginCodes';
import { createRoutes } from './routes';
import { sampleContent } from './sampleContent';
import { createSocketServer } from './sockets';
import { pullChanges } from './sync';

interface InMemoryServerOptions {
  clock?: Clock;
  content?: Content;
  /** The source of user ids, tokens and login codes. */
  getRandom?: () => number;
  /** The maximum record count of one pull response. */
  pullPageSize?: number;
}

/** Methods that take an `email` create its account if there is none. */
export interface InMemoryServer extends ContentStore, Pick<Accounts, 'expireTokens'> {
  connection: ServerConnection;
  /** The requests that reached the server through `connection`, oldest first. */
  requests: ServerRequest[];
  /** Replaces the current faults; `{}` removes them. */
  setFaults(faults: Faults): void;
  /** While offline, requests fail with a network error and sockets close. */
  setOnline(isOnline: boolean): void;
  /** Returns the code that the real server would have mailed. */
  getLoginCode(email: string): string;
  listLoginCodes: LoginCodes['listCodes'];
  createSession(email: string): AuthSession;
  /** The default `expiresAt` is 365 days ahead; a past one gives an expired membership. */
  grantPremium(email: string, expiresAt?: string): void;
  /** Pushes as another device of the account. Throws unless every record is accepted. */
  pushRecords(email: string, records: SyncPush): void;
  getRecords(email: string): SyncPull;
}

export function createInMemoryServer({
  clock = createFakeClock(),
  content: initialContent = sampleContent,
  getRandom = createSeededRandom(),
  pullPageSize = 20_000,
}: InMemoryServerOptions = {}): InMemoryServer {
  const accounts = createAccounts(clock, getRandom);
  const content = createContentStore(initialContent);
  const loginCodes = createLoginCodes(clock, getRandom);
  const sockets = createSocketServer((accessToken) => {
    const account = accounts.resolveToken(accessToken, 'access');
    return account instanceof HttpError ? null : account.user.id;
  });
  const routes = createRoutes({ accounts, clock, content, loginCodes, pullPageSize, sockets });
  const network = createFakeNetwork();
  const requests: ServerRequest[] = [];
  let faults: Faults = {};

  const directConnection: ServerConnection = {
    baseUrl: '',
    httpAdapter: createHttpAdapter((request) => {
      requests.push(request);
      return dispatchRequest(routes, request);
    }),
    openSocket: sockets.openSocket,
  };

  function createSession(email: string): AuthSession {
    return accounts.createSession(accounts.getOrCreateAccount(email));
  }

  return {
    ...content,
    connection: connectThroughNetwork(
      injectFaults(directConnection, () => faults),
      network,
    ),
    requests,
    setFaults(nextFaults) {
      faults = nextFaults;
    },
    setOnline: network.setOnline,
    getLoginCode: loginCodes.getCode,
    listLoginCodes: loginCodes.listCodes,
    createSession,
    expireTokens: accounts.expireTokens,
    grantPremium(email, expiresAt = toTimestamp(clock.getNowMs() + 365 * DAY_MS)) {
      const account = accounts.getOrCreateAccount(email);
      account.subscription = { productId: YEARLY_PRODUCT_ID, expiresAt };
      sockets.notifyEntitlementChanged(account.user.id);
    },
    pushRecords(email, records) {
      const { accessToken } = createSession(email);
      const request = { method: 'POST', path: '/sync/push', query: {}, body: records, accessToken };
      const { body } = dispatchRequest(routes, request);
      if (zSyncPushResult.safeParse(body).data?.rejectedRecords.length !== 0) {
        throw new Error(`The server did not accept every record: ${JSON.stringify(body)}`);
      }
    },
    getRecords: (email) =>
      pullChanges(
        accounts.getOrCreateAccount(email),
        { since: 0, pageSize: Infinity },
        clock.getNowMs(),
      ),
  };
}
