import { AxiosError, type AxiosResponse } from 'axios';

import { toRequestFailure } from './errors';
import { zWordBook } from './generated/zod.gen';
import { isRetryAllowed } from './queryClient';

function buildResponseError(status: number, data: unknown) {
  return new AxiosError('', undefined, undefined, undefined, { status, data } as AxiosResponse);
}

test.each([
  ['offline', new AxiosError('', AxiosError.ERR_NETWORK)],
  ['timeout', new AxiosError('', AxiosError.ETIMEDOUT)],
  ['premium_required', buildResponseError(403, { code: 'premium_required', detail: 'Locked.' })],
  ['server_error', buildResponseError(502, '<html>Bad Gateway</html>')],
  ['invalid_response', zWordBook.safeParse({}).error],
  ['unexpected', new TypeError()],
])('a failure is classified as %s', (expectedCode, error) => {
  expect(toRequestFailure(error).code).toBe(expectedCode);
});

test.each([
  [500, 0, true],
  [500, 1, false],
  [403, 0, false],
])('status %i after %i retries is retried: %s', (status, retryCount, expected) => {
  expect(isRetryAllowed(retryCount, buildResponseError(status, null))).toBe(expected);
});
