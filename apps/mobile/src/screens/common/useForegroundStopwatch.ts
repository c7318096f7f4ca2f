import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Returns a function that gives the foreground milliseconds since its previous call. */
export function useForegroundStopwatch(): () => number {
  const { clock, lifecycle } = useServices();
  const accumulatedMs = useRef(0);
  const runningSinceMs = useRef<number | null>(null);

  const accumulateTime = useCallback(() => {
    const nowMs = clock.getNowMs();
    accumulatedMs.current += nowMs - (runningSinceMs.current ?? nowMs);
    runningSinceMs.current = lifecycle.isForeground() ? nowMs : null;
  }, [clock, lifecycle]);

  useEffect(() => {
    accumulateTime();
    return lifecycle.subscribe(accumulateTime);
  }, [accumulateTime, lifecycle]);

  return useCallback(() => {
    accumulateTime();
    const elapsedMs = accumulatedMs.current;
    accumulatedMs.current = 0;
    return elapsedMs;
  }, [accumulateTime]);
}
