import type { Unsubscribe } from '../../services/device';
import type { AppRuntime } from '../types';

export function startFocusTasks(_runtime: AppRuntime): Unsubscribe {
  return () => {};
}
