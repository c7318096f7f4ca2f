import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';

import { useServices } from '../../services/ServicesContext';

const TICK_INTERVAL_MS = 250;

/** The current time. While `isRunning` on a focused screen, it renders the caller on each tick. */
export function useTickingNow(isRunning = true): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useFocusEffect(
    useCallback(() => {
      if (isRunning) {
        const timer = setInterval(forceRender, TICK_INTERVAL_MS);
        return () => clearInterval(timer);
      }
    }, [isRunning]),
  );

  return clock.getNowMs();
}
