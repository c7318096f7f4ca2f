import { z } from 'zod';

import type { AuthSession, SyncPushResult } from '../../src/api/generated/types.gen';
import {
  zLoginCodeVerification,
  zReceiptSubmission,
  zTokenRefresh,
} from '../../src/api/generated/zod.gen';
import { DAY_MS, toTimestamp } from '../../src/domain/time';
import type { Clock } from '../../src/services/device';
import { YEARLY_PRODUCT_ID } from '../fakes/billing';
import type { Account, Accounts } from './accounts';
import { getEntitlement, submitReceipt } from './billing';
import type { ContentStore } from './content';
import { HttpError, parseInput, type Route, type ServerRequest } from './http';
import { buildLeaderboard, rankBestScores } from './leaderboard';
import type { LoginCodes } from './loginCodes';
import type { SocketServer } from './sockets';
import { pullChanges, pushChanges, zPushBody } from './sync';

export const TEST_ACCOUNTS = ['free', 'premium', 'expired'] as const;

export type TestAccount = (typeof TEST_ACCOUNTS)[number];

const zCodeRequest = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });
const zVerification = zLoginCodeVerification.extend(zCodeRequest.shape);
const zTestLogin = z.object({ account: z.enum(TEST_ACCOUNTS) });
const zPageQuery = z.object({ page: z.coerce.number().int().min(1).default(1) });
const zPullQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });
const zLeaderboardQuery = z.object({ period: z.enum(['week', 'all']).default('week') });

interface RouteDependencies {
  accounts: Accounts;
  clock: Clock;
  content: ContentStore;
  loginCodes: LoginCodes;
  pullPageSize: number;
  sockets: SocketServer;
}

export function createRoutes(dependencies: RouteDependencies): Route[] {
  const { accounts, clock, content, loginCodes, pullPageSize, sockets } = dependencies;

  function getTokenAccount(token: string, type: 'access' | 'refresh'): Account {
    const account = accounts.resolveToken(token, type);
    if (account instanceof HttpError) {
      throw account;
    }
    return account;
  }

  function requireAccount({ accessToken }: ServerRequest): Account {
    if (accessToken === null) {
      const detail = 'Authorization header is missing.';
      throw new HttpError(401, { code: 'not_authenticated', detail });
    }
    return getTokenAccount(accessToken, 'access');
  }

  function requirePremium(request: ServerRequest): Account {
    const account = request.accessToken === null ? null : requireAccount(request);
    if (account === null || !getEntitlement(account, clock.getNowMs()).premium) {
      throw new HttpError(403, { code: 'premium_required', detail: 'No active entitlement.' });
    }
    return account;
  }

  function notifyIfRankingChanges<Result>(applyChange: () => Result): Result {
    function serializeRankings(): string {
      const periods = [null, clock.getNowMs()];
      return JSON.stringify(
        periods.map((period) => rankBestScores(accounts.listAccounts(), period)),
      );
    }
    const previousRankings = serializeRankings();
    const result = applyChange();
    if (serializeRankings() !== previousRankings) {
      sockets.notifyLeaderboardChanged();
    }
    return result;
  }

  function handlePush(request: ServerRequest): SyncPushResult {
    const account = requireAccount(request);
    const body = parseInput(zPushBody, request.body);
    const previousSequence = account.records.getLastSequence();
    const result = notifyIfRankingChanges(() => pushChanges(account, body, clock.getNowMs()));
    if (account.records.getLastSequence() > previousSequence) {
      sockets.notifyRecordsChanged(account.user.id, body.clientId);
    }
    return result;
  }

  function handleTestLogin({ body }: ServerRequest): AuthSession {
    const accountName = parseInput(zTestLogin, body).account;
    const account = accounts.getOrCreateAccount(`${accountName}@kotoha.test`);
    const remainingDays = accountName === 'premium' ? 365 : -1;
    const expiresAt = toTimestamp(clock.getNowMs() + remainingDays * DAY_MS);
    account.subscription =
      accountName === 'free' ? null : { productId: YEARLY_PRODUCT_ID, expiresAt };
    return accounts.createSession(account);
  }

  return [
    { method: 'GET', path: '/health', handle: () => ({ status: 'ok' }) },
    { method: 'GET', path: '/books', handle: content.listBooks },
    {
      method: 'GET',
      path: '/books/{id}/words',
      handle(request, bookId) {
        if (content.getBook(bookId).premium) {
          requirePremium(request);
        } else if (request.accessToken !== null) {
          requireAccount(request);
        }
        return content.getWordPage(bookId, parseInput(zPageQuery, request.query).page);
      },
    },
    { method: 'GET', path: '/paper-catalog', handle: content.listPapers },
    {
      method: 'GET',
      path: '/papers',
      handle(request) {
        requirePremium(request);
        return content.listPapers();
      },
    },
    {
      method: 'GET',
      path: '/papers/{id}',
      handle(request, paperId) {
        requirePremium(request);
        return content.getPaper(paperId);
      },
    },
    {
      method: 'POST',
      path: '/auth/code',
      handle: ({ body }) => loginCodes.createCode(parseInput(zCodeRequest, body).email),
    },
    {
      method: 'POST',
      path: '/auth/verify',
      handle({ body }) {
        const { email, code } = parseInput(zVerification, body);
        loginCodes.consumeCode(email, code);
        return accounts.createSession(accounts.getOrCreateAccount(email));
      },
    },
    {
      method: 'POST',
      path: '/auth/refresh',
      handle({ body }) {
        const account = getTokenAccount(parseInput(zTokenRefresh, body).refreshToken, 'refresh');
        const { accessToken, refreshToken } = accounts.createSession(account);
        return { accessToken, refreshToken };
      },
    },
    {
      method: 'DELETE',
      path: '/account',
      status: 204,
      handle(request) {
        notifyIfRankingChanges(() => accounts.deleteAccount(requireAccount(request)));
        sockets.closeUnauthorizedSockets();
      },
    },
    { method: 'POST', path: '/sync/push', handle: handlePush },
    {
      method: 'GET',
      path: '/sync/pull',
      handle(request) {
        const account = requireAccount(request);
        const { since } = parseInput(zPullQuery, request.query);
        return pullChanges(account, { since, pageSize: pullPageSize }, clock.getNowMs());
      },
    },
    {
      method: 'GET',
      path: '/entitlement',
      handle: (request) => getEntitlement(requireAccount(request), clock.getNowMs()),
    },
    {
      method: 'POST',
      path: '/billing/receipts',
      status: 202,
      handle(request) {
        const account = requireAccount(request);
        const previousSubscription = account.subscription;
        const { receipt } = parseInput(zReceiptSubmission, request.body);
        const result = submitReceipt(account, receipt, accounts.listAccounts());
        if (account.subscription !== previousSubscription) {
          sockets.notifyEntitlementChanged(account.user.id);
        }
        return result;
      },
    },
    {
      method: 'GET',
      path: '/leaderboard',
      handle(request) {
        const { user } = requirePremium(request);
        const { period } = parseInput(zLeaderboardQuery, request.query);
        const weekTimeMs = period === 'week' ? clock.getNowMs() : null;
        return buildLeaderboard(rankBestScores(accounts.listAccounts(), weekTimeMs), user.id);
      },
    },
    { method: 'POST', path: '/dev/login', handle: handleTestLogin },
  ];
}
