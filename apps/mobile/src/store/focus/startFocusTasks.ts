import type { Unsubscribe } from '../../services/device';
import type { AppRuntime } from '../types';
import { startNotifications } from './notifications';
import { startPlayback } from './playback';
import { startListeningLog } from './startListeningLog';
import { startListeningSpeech } from './startListeningSpeech';
import { startPhaseDeadlines } from './startPhaseDeadlines';

export function startFocusTasks(runtime: AppRuntime): Unsubscribe {
  const stopFunctions = [
    startPhaseDeadlines(runtime),
    startNotifications(runtime),
    // Speech chooses its iOS audio session from the player's state, so the player is updated first.
    startPlayback(runtime),
    startListeningSpeech(runtime),
    startListeningLog(runtime),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
