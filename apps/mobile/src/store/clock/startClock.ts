import { MINUTE_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services/device';
import { selectEntitlement } from '../premium/premiumSlice';
import type { RootState } from '../rootReducer';
import { selectNextDueAt } from '../study/studySelectors';
import type { AppRuntime } from '../types';
import { clockTicked, selectNowMs } from './clockSlice';

function selectTickDelayMs(state: RootState): number {
  const nowMs = selectNowMs(state);
  const deadlineDelaysMs = [selectNextDueAt(state), selectEntitlement(state)?.expiresAt]
    .map((deadline) => (deadline ? Date.parse(deadline) - nowMs : 0))
    .filter((delayMs) => delayMs > 0);
  return Math.min(MINUTE_MS - (nowMs % MINUTE_MS), ...deadlineDelaysMs);
}

/**
 * Advances the store's clock on foreground, on each full minute (and so at midnight), and when a
 * card becomes due or the membership expires.
 */
export function startClock({ store, services }: AppRuntime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advanceClock(): void {
    clearTimeout(timer);
    store.dispatch(clockTicked(services.clock.getNowMs()));
    timer = setTimeout(advanceClock, selectTickDelayMs(store.getState()));
  }

  advanceClock();
  const unsubscribe = services.lifecycle.subscribe(advanceClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
