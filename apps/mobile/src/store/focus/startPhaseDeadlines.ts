import { getDeadlineMs, type PomodoroTimer } from '../../domain/pomodoro';
import type { Unsubscribe } from '../../services/device';
import { startDeadlineTimer } from '../../services/startDeadlineTimer';
import { observeState } from '../observeState';
import type { AppRuntime } from '../types';
import { selectTimer } from './focusSlice';
import { endElapsedPhases } from './timerThunks';

/** Ends each phase of the timer at its deadline, and at launch those that elapsed after a kill. */
export function startPhaseDeadlines({ store, services }: AppRuntime): Unsubscribe {
  let cancelDeadline: Unsubscribe | null = null;

  function scheduleDeadline(timer: PomodoroTimer): void {
    cancelDeadline?.();
    const deadlineMs = getDeadlineMs(timer);
    cancelDeadline =
      deadlineMs === null
        ? null
        : startDeadlineTimer(services, deadlineMs, () => store.dispatch(endElapsedPhases()));
  }

  store.dispatch(endElapsedPhases());
  scheduleDeadline(selectTimer(store.getState()));
  const stopObserving = observeState(store, selectTimer, scheduleDeadline);
  return () => {
    stopObserving();
    cancelDeadline?.();
  };
}
