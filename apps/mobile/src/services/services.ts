import type { AudioPlayer } from './audio';
import type { Billing } from './billing';
import type {
  Clock,
  CrashReporter,
  FileSharing,
  KeepAwake,
  Lifecycle,
  Network,
  SplashScreen,
} from './device';
import type { Notifications } from './notifications';
import type { ServerConnection } from './server';
import type { Speech } from './speech';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from its environment. Each entry point passes one to `<App>`. */
export interface Services {
  audioPlayer: AudioPlayer;
  billing: Billing;
  /** Books and papers, which can be downloaded again. */
  cacheStorage: KeyValueStorage;
  clock: Clock;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  /** Returns a number in [0, 1), like `Math.random`. */
  getRandom: () => number;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  /** The learner's records. */
  progressStorage: KeyValueStorage;
  server: ServerConnection;
  speech: Speech;
  splashScreen: SplashScreen;
  tokenStorage: TokenStorage;
}
