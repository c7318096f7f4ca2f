import { QueryClient } from '@tanstack/react-query';

import { toRequestFailure } from './errors';

const MAX_RETRY_COUNT = 1;

/** Only a 5xx is retried: any other failure would repeat, and would delay the error state. */
export function isRetryAllowed(retryCount: number, error: unknown): boolean {
  const { status } = toRequestFailure(error);
  return retryCount < MAX_RETRY_COUNT && status !== null && status >= 500;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // An offline request fails instead of pausing, so that screens show their error state.
      queries: { networkMode: 'always', retry: isRetryAllowed },
      mutations: { networkMode: 'always' },
    },
  });
}
