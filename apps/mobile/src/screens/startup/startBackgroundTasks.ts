import type { Unsubscribe } from '../../services/device';
import { startCrashReportIdentity } from '../../store/account/startCrashReportIdentity';
import { startClock } from '../../store/clock/startClock';
import { startFocusTasks } from '../../store/focus/startFocusTasks';
import { startEntitlementUpdates } from '../../store/premium/startEntitlementUpdates';
import type { AppRuntime } from '../../store/types';
import { startLiveUpdates } from '../../sync/startLiveUpdates';
import { startSync } from '../../sync/startSync';

const BACKGROUND_TASKS = [
  startClock,
  startCrashReportIdentity,
  startSync,
  startLiveUpdates,
  startEntitlementUpdates,
  startFocusTasks,
];

/** Starts the work that continues whichever screen is open. */
export function startBackgroundTasks(runtime: AppRuntime): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
