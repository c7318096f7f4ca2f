import { createServerConnection } from '../../src/services/server';
import { createFakeKeepAwake, createFakeSplashScreen } from '../fakes/device';
import type { PlatformServices } from '../panel/devEnvironment';
import { createBrowserAudioPlayer } from './audio';
import {
  browserFileSharing,
  browserLifecycle,
  browserNetwork,
  consoleCrashReporter,
} from './device';
import { createBrowserNotifications } from './notifications';
import { createBrowserSpeech } from './speech';
import { browserTokenStorage, createLocalStorage, loadIndexedDbStorage } from './storage';

export async function createBrowserServices(): Promise<PlatformServices> {
  return {
    audioPlayer: createBrowserAudioPlayer(),
    cacheStorage: await loadIndexedDbStorage(),
    crashReporter: consoleCrashReporter,
    fileSharing: browserFileSharing,
    getRandom: Math.random,
    keepAwake: createFakeKeepAwake(),
    lifecycle: browserLifecycle,
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    progressStorage: createLocalStorage('progress'),
    server: createServerConnection(`http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`),
    speech: createBrowserSpeech(),
    splashScreen: createFakeSplashScreen(),
    tokenStorage: browserTokenStorage,
  };
}
