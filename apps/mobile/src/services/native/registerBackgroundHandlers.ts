import { registerPlaybackService } from './audioPlayer';
import { registerNotificationHandler } from './notifications';

/** Each native entry calls this at module scope: Android can run the bundle without an Activity. */
export function registerBackgroundHandlers(): void {
  registerPlaybackService();
  registerNotificationHandler();
}
