import type { Unsubscribe } from '../../services/device';
import { startClock } from '../../store/clock/startClock';
import { startFocusTasks } from '../../store/focus/startFocusTasks';
import { startEntitlementUpdates } from '../../store/premium/startEntitlementUpdates';
import type { AppRuntime } from '../../store/types';
import { startSync } from '../../sync/startSync';

/** `startSync` authenticates the API client, so it precedes every task that makes a request. */
const BACKGROUND_TASKS = [startClock, startSync, startEntitlementUpdates, startFocusTasks];

/** Starts the work that continues whichever screen is open. */
export function startBackgroundTasks(runtime: AppRuntime): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
