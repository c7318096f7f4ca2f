import type { AuthSession, User } from '../../src/api/generated/types.gen';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { Clock } from '../../src/services/device';
import { createUuid } from '../fakes/random';
import { HttpError } from './http';
import { createRecordTable, type RecordTable } from './recordTable';

const TOKEN_LIFETIMES_MS = { access: HOUR_MS, refresh: 180 * DAY_MS };

type TokenType = keyof typeof TOKEN_LIFETIMES_MS;

export interface Account {
  user: User;
  records: RecordTable;
  subscription: { productId: string; expiresAt: string } | null;
  receiptStatuses: Map<string, 'verified' | 'rejected'>;
}

export interface Accounts {
  listAccounts(): Account[];
  getOrCreateAccount(email: string): Account;
  deleteAccount(account: Account): void;
  createSession(account: Account): AuthSession;
  /** Returns the account of `token`, or the 401 error that the token causes. */
  resolveToken(token: string, type: TokenType): Account | HttpError;
  expireTokens(type: TokenType): void;
}

export function createAccounts(clock: Clock, getRandom: () => number): Accounts {
  const accountsByEmail = new Map<string, Account>();
  const claimsByToken = new Map<string, { type: TokenType; user: User; expiresAtMs: number }>();

  function issueToken(user: User, type: TokenType): string {
    const token = `${type}-${createUuid(getRandom)}`;
    const expiresAtMs = clock.getNowMs() + TOKEN_LIFETIMES_MS[type];
    claimsByToken.set(token, { type, user, expiresAtMs });
    return token;
  }

  return {
    listAccounts: () => [...accountsByEmail.values()],
    getOrCreateAccount(email) {
      const account = accountsByEmail.get(email) ?? {
        user: { id: createUuid(getRandom), email },
        records: createRecordTable(),
        subscription: null,
        receiptStatuses: new Map(),
      };
      accountsByEmail.set(email, account);
      return account;
    },
    deleteAccount({ user }) {
      accountsByEmail.delete(user.email);
    },
    createSession: ({ user }) => ({
      accessToken: issueToken(user, 'access'),
      refreshToken: issueToken(user, 'refresh'),
      user,
    }),
    resolveToken(token, type) {
      const claims = claimsByToken.get(token);
      if (claims?.type !== type || claims.expiresAtMs <= clock.getNowMs()) {
        return new HttpError(401, { code: 'token_not_valid', detail: 'Invalid or expired token.' });
      }
      const account = accountsByEmail.get(claims.user.email);
      return account?.user.id === claims.user.id
        ? account
        : new HttpError(401, { code: 'user_not_found', detail: 'The user does not exist.' });
    },
    expireTokens(type) {
      for (const claims of claimsByToken.values()) {
        if (claims.type === type) {
          claims.expiresAtMs = 0;
        }
      }
    },
  };
}
