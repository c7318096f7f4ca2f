import type { Unsubscribe } from '../../services/device';
import type { AppRuntime } from '../types';

export function startEntitlementUpdates(_runtime: AppRuntime): Unsubscribe {
  return () => {};
}
