import type { Unsubscribe } from './device';
import type { Services } from './services';

/**
 * Calls `onDeadline` once, asynchronously, when the clock reaches `deadlineMs`. Android stops
 * JavaScript timers in the background, so the clock is also read on each tick of the audio player
 * and on each lifecycle change.
 */
export function startDeadlineTimer(
  { audioPlayer, clock, lifecycle }: Services,
  deadlineMs: number,
  onDeadline: () => void,
): Unsubscribe {
  let timeoutId = setTimeout(checkDeadline, deadlineMs - clock.getNowMs());
  const unsubscribeFromTicks = audioPlayer.subscribeToTicks(checkDeadline);
  const unsubscribeFromLifecycle = lifecycle.subscribe(checkDeadline);

  function checkDeadline(): void {
    const remainingMs = deadlineMs - clock.getNowMs();
    if (remainingMs > 0) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(checkDeadline, remainingMs);
    } else {
      cancelTimer();
      onDeadline();
    }
  }

  function cancelTimer(): void {
    clearTimeout(timeoutId);
    unsubscribeFromTicks();
    unsubscribeFromLifecycle();
  }

  return cancelTimer;
}
