import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/**
 * Returns a function that runs `action` unless the caller mounted less than `delayMs` ago. Such a
 * tap was aimed at the control that the caller has replaced.
 */
export function useTapGuard(delayMs = 250): (action: () => void) => void {
  const { clock } = useServices();
  const [mountedAtMs] = useState(() => clock.getNowMs());
  return (action) => {
    if (Math.abs(clock.getNowMs() - mountedAtMs) >= delayMs) {
      action();
    }
  };
}
