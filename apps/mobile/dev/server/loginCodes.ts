import type { LoginCodeSent } from '../../src/api/generated/types.gen';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import type { Clock } from '../../src/services/device';
import { pickInteger } from '../fakes/random';
import { HttpError } from './http';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_SECONDS = 60;
const MAX_ATTEMPT_COUNT = 5;

export interface LoginCodes {
  createCode(email: string): LoginCodeSent;
  /** Deletes the code of `email` if it equals `code`, and throws otherwise. */
  consumeCode(email: string, code: string): void;
  getCode(email: string): string;
  listCodes(): { email: string; code: string }[];
}

export function createLoginCodes(clock: Clock, getRandom: () => number): LoginCodes {
  const codesByEmail = new Map<string, { code: string; sentAtMs: number; attemptCount: number }>();

  return {
    createCode(email) {
      const nowMs = clock.getNowMs();
      const elapsedSeconds = (nowMs - (codesByEmail.get(email)?.sentAtMs ?? -Infinity)) / SECOND_MS;
      const retryAfterSeconds = Math.ceil(RESEND_INTERVAL_SECONDS - elapsedSeconds);
      if (retryAfterSeconds > 0) {
        const detail = 'A code was already requested.';
        throw new HttpError(429, { code: 'throttled', detail, retryAfterSeconds });
      }
      const code = String(pickInteger(0, 999_999, getRandom)).padStart(6, '0');
      codesByEmail.set(email, { code, sentAtMs: nowMs, attemptCount: 0 });
      return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
    },
    consumeCode(email, code) {
      const loginCode = codesByEmail.get(email);
      if (loginCode !== undefined) {
        const isExpired = clock.getNowMs() >= loginCode.sentAtMs + CODE_LIFETIME_MS;
        if (isExpired || loginCode.attemptCount >= MAX_ATTEMPT_COUNT) {
          throw new HttpError(400, { code: 'code_expired', detail: 'code has expired.' });
        }
        loginCode.attemptCount += 1;
      }
      if (loginCode?.code !== code) {
        throw new HttpError(400, { code: 'invalid_code', detail: 'code does not match.' });
      }
      codesByEmail.delete(email);
    },
    getCode(email) {
      const loginCode = codesByEmail.get(email);
      if (loginCode === undefined) {
        throw new Error(`No unused login code exists for email "${email}"`);
      }
      return loginCode.code;
    },
    listCodes: () => [...codesByEmail].map(([email, { code }]) => ({ email, code })),
  };
}
