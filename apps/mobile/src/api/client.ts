import axios, { type AxiosInstance } from 'axios';

import type { ServerConnection } from '../services/server';

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient(server: ServerConnection): AxiosInstance {
  return axios.create({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
