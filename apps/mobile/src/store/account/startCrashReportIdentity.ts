import type { Unsubscribe } from '../../services/device';
import { observeState } from '../observeState';
import type { AppRuntime } from '../types';
import { selectUser } from './accountSlice';

/** Attaches the user id to crash reports only while signed in. */
export function startCrashReportIdentity({ store, services }: AppRuntime): Unsubscribe {
  function updateUserId(): void {
    services.crashReporter.setUserId(selectUser(store.getState())?.id ?? null);
  }

  updateUserId();
  return observeState(store, selectUser, updateUserId);
}
