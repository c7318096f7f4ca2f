import { MINUTE_MS, SECOND_MS } from '../domain/time';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each consecutive failure. `random` in [0, 1) shortens the delay by up to half. */
export function calculateRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(delayMs * (1 - random / 2));
}
