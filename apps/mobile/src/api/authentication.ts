import { type AxiosInstance, isAxiosError } from 'axios';

import type { AuthTokens, TokenStorage } from '../services/storage';
import { refreshTokens } from './account';
import { SessionEndedError, toRequestFailure } from './errors';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session that the request belongs to; by default the current one. */
    sessionId?: string;
    isRetryAfterRefresh?: boolean;
  }
}

const PUBLIC_PATH_PATTERN = /^\/(auth\/.+|books|paper-catalog)$/;

interface AuthenticationOptions {
  tokenStorage: TokenStorage;
  /** Returns null while signed out, and a different id after each sign-in. */
  getSessionId(): string | null;
  /** Must end the current session. `code` is the API error code that rejected it. */
  onSessionRejected(code: string): void;
}

function formatAuthorization({ accessToken }: AuthTokens): string {
  return `Bearer ${accessToken}`;
}

/**
 * Makes `api` send the access token, and handle a 401 with one shared refresh and one retry. A
 * request whose session has ended rejects with `SessionEndedError`, whatever the server responded.
 */
export function authenticateRequests(
  api: AxiosInstance,
  { tokenStorage, getSessionId, onSessionRejected }: AuthenticationOptions,
): void {
  let cache: { sessionId: string; tokens: AuthTokens } | undefined;
  const refreshesBySessionId = new Map<string, Promise<void>>();

  function assertCurrentSession(sessionId: string | undefined): void {
    if (sessionId !== undefined && sessionId !== getSessionId()) {
      throw new SessionEndedError();
    }
  }

  async function getTokens(sessionId: string): Promise<AuthTokens> {
    const tokens = cache?.sessionId === sessionId ? cache.tokens : await tokenStorage.loadTokens();
    assertCurrentSession(sessionId);
    if (tokens === null) {
      onSessionRejected('not_authenticated');
      throw new SessionEndedError();
    }
    cache = { sessionId, tokens };
    return tokens;
  }

  async function replaceTokens(sessionId: string, refreshToken: string): Promise<void> {
    try {
      const tokens = await refreshTokens(api, refreshToken);
      assertCurrentSession(sessionId);
      cache = { sessionId, tokens };
      await tokenStorage.saveTokens(tokens);
    } catch (error) {
      assertCurrentSession(sessionId);
      const { status, code } = toRequestFailure(error);
      if (status === 401) {
        onSessionRejected(code);
      }
      throw error;
    } finally {
      refreshesBySessionId.delete(sessionId);
    }
  }

  function joinRefresh(sessionId: string, { refreshToken }: AuthTokens): Promise<void> {
    const refresh = refreshesBySessionId.get(sessionId) ?? replaceTokens(sessionId, refreshToken);
    refreshesBySessionId.set(sessionId, refresh);
    return refresh;
  }

  api.interceptors.request.use(async (config) => {
    const sessionId = config.sessionId ?? getSessionId();
    if (sessionId !== null && !PUBLIC_PATH_PATTERN.test(config.url ?? '')) {
      config.sessionId = sessionId;
      config.headers.Authorization = formatAuthorization(await getTokens(sessionId));
    }
    return config;
  });

  api.interceptors.response.use(
    (response) => {
      assertCurrentSession(response.config.sessionId);
      return response;
    },
    async (error: unknown) => {
      const config = isAxiosError(error) ? error.config : undefined;
      const { status, code } = toRequestFailure(error);
      assertCurrentSession(config?.sessionId);
      if (config?.sessionId === undefined || status !== 401) {
        throw error;
      }
      if (config.isRetryAfterRefresh || code === 'user_not_found') {
        onSessionRejected(code);
        throw error;
      }
      const tokens = await getTokens(config.sessionId);
      // A different token means that a refresh finished while this request was in flight.
      if (config.headers.Authorization === formatAuthorization(tokens)) {
        await joinRefresh(config.sessionId, tokens);
      }
      return api.request({ ...config, isRetryAfterRefresh: true });
    },
  );
}
