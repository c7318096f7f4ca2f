import type { Unsubscribe } from '../services/device';
import type { AppRuntime } from '../store/types';

export function startSync(_runtime: AppRuntime): Unsubscribe {
  return () => {};
}
