import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { z } from 'zod';

import type { ApiError } from '../../src/api/generated/types.gen';

export interface ServerRequest {
  method: string;
  path: string;
  query: Partial<Record<string, string>>;
  body: unknown;
  accessToken: string | null;
}

export interface ServerResponse {
  status: number;
  body?: unknown;
}

/** Thrown by a route handler to respond with an `ApiError`. */
export class HttpError extends Error {
  readonly response: ServerResponse;

  constructor(status: number, body: ApiError) {
    super(body.detail);
    this.response = { status, body };
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, { code: 'invalid_request', detail: z.prettifyError(result.error) });
  }
  return result.data;
}

function createServerRequest(config: InternalAxiosRequestConfig): ServerRequest {
  const [path = '', queryString] = axios
    .getUri({ url: config.url, params: config.params })
    .split('?');
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path,
    query: Object.fromEntries(new URLSearchParams(queryString)),
    body: config.data ? JSON.parse(config.data) : undefined,
    accessToken: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}

/** Returns the response or throws it, as the built-in axios adapters do. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, body }: ServerResponse,
): AxiosResponse {
  const response = {
    status,
    statusText: '',
    data: JSON.stringify(body) ?? '',
    headers: {},
    config,
  };
  if (config.validateStatus?.(status) === false) {
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
  }
  return response;
}

export function createHttpAdapter(
  handleRequest: (request: ServerRequest) => ServerResponse,
): AxiosAdapter {
  return async (config) => settleResponse(config, handleRequest(createServerRequest(config)));
}

export interface Route {
  method: 'GET' | 'POST' | 'DELETE';
  /** May have one `{id}` segment. */
  path: string;
  /** The status of a successful response; 200 by default. */
  status?: number;
  /** Returns the response body or throws `HttpError`. */
  handle(request: ServerRequest, id: string): unknown;
}

export function dispatchRequest(routes: Route[], request: ServerRequest): ServerResponse {
  for (const { method, path, status = 200, handle } of routes) {
    const match = new RegExp(`^${path.replace('{id}', '([^/]+)')}$`).exec(request.path);
    if (match === null) {
      continue;
    }
    if (method !== request.method) {
      return { status: 405, body: { code: 'method_not_allowed', detail: `Use ${method}.` } };
    }
    try {
      return { status, body: handle(request, decodeURIComponent(match[1] ?? '')) };
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }
  return { status: 404, body: { code: 'not_found', detail: `No route matches ${request.path}.` } };
}
