import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`. A new `delayMs` restarts the timer, and null cancels it. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const onTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs !== null) {
      const timer = setTimeout(() => onTimeout(), delayMs);
      return () => clearTimeout(timer);
    }
  }, [delayMs]);
}
