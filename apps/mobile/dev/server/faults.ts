import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Network } from '../../src/services/device';
import type { ServerConnection } from '../../src/services/server';
import { settleResponse } from './http';

const ABNORMAL_CLOSURE_CODE = 1006;
const ERROR_CODES = { 401: 'token_not_valid', 403: 'premium_required', 500: 'server_error' };

export interface Faults {
  /** A latency at or above the request's timeout fails it with a timeout error. */
  latencyMs?: number;
  /** Responds with this status without reaching the server. */
  errorStatus?: keyof typeof ERROR_CODES;
  /** The server handles the request, and the client receives a network error. */
  dropsResponses?: boolean;
  /** Limits the faults to the paths that match; the default is every path. */
  pathPattern?: RegExp;
}

function getHttpAdapter(connection: ServerConnection): AxiosAdapter {
  return connection.httpAdapter ?? axios.getAdapter(axios.defaults.adapter);
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

async function delayRequest(config: InternalAxiosRequestConfig, latencyMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise<void>((resolve) => setTimeout(resolve, Math.min(latencyMs, timeoutMs)));
  if (latencyMs >= timeoutMs) {
    const { ETIMEDOUT, ECONNABORTED } = AxiosError;
    const code = config.transitional?.clarifyTimeoutError ? ETIMEDOUT : ECONNABORTED;
    throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, code, config, {});
  }
}

/** Applies the current `getFaults()` to each HTTP request of `connection`. */
export function injectFaults(
  connection: ServerConnection,
  getFaults: () => Faults,
): ServerConnection {
  const sendRequest = getHttpAdapter(connection);
  return {
    ...connection,
    async httpAdapter(config) {
      const { latencyMs, errorStatus, dropsResponses, pathPattern } = getFaults();
      if (pathPattern?.test(config.url ?? '') === false) {
        return sendRequest(config);
      }
      if (latencyMs) {
        await delayRequest(config, latencyMs);
      }
      if (errorStatus) {
        const body = { code: ERROR_CODES[errorStatus], detail: 'Injected fault.' };
        return settleResponse(config, { status: errorStatus, body });
      }
      if (dropsResponses) {
        await Promise.allSettled([sendRequest(config)]);
        throw createNetworkError(config);
      }
      return sendRequest(config);
    },
  };
}

/** Fails the requests and closes the sockets of `connection` while `network` is offline. */
export function connectThroughNetwork(
  connection: ServerConnection,
  network: Network,
): ServerConnection {
  const sendRequest = getHttpAdapter(connection);
  return {
    baseUrl: connection.baseUrl,
    httpAdapter: (config) =>
      network.isOnline() ? sendRequest(config) : Promise.reject(createNetworkError(config)),
    openSocket(path, handlers) {
      if (!network.isOnline()) {
        Promise.resolve(ABNORMAL_CLOSURE_CODE).then(handlers.onClose);
        return { send() {}, close() {} };
      }
      const unsubscribe = network.subscribe(() => socket.close());
      const socket = connection.openSocket(path, {
        ...handlers,
        onClose(code) {
          unsubscribe();
          handlers.onClose(network.isOnline() ? code : ABNORMAL_CLOSURE_CODE);
        },
      });
      return socket;
    },
  };
}
