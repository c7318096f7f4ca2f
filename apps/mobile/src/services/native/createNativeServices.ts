import type { Clock } from '../device';
import { createServerConnection } from '../server';
import type { Services } from '../services';
import { createAudioPlayer } from './audioPlayer';
import { getApiUrl } from './config';
import { createCrashReporter } from './crashReporter';
import { fileSharing } from './fileSharing';
import { keepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSpeech } from './speech';
import { splashScreen } from './splashScreen';
import { createTokenStorage } from './tokenStorage';
import { unavailableBilling } from './unavailableBilling';

/** Call once per process: the adapters keep their native event subscriptions. */
export function createNativeServices(): Services {
  // Created first, so that an error in another adapter is reported.
  const crashReporter = createCrashReporter();
  const clock: Clock = { getNowMs: () => Date.now() };
  const audioPlayer = createAudioPlayer();
  return {
    audioPlayer,
    billing: unavailableBilling,
    cacheStorage: createKeyValueStorage('cache'),
    clock,
    crashReporter,
    fileSharing,
    getRandom: Math.random,
    keepAwake,
    lifecycle,
    network: createNetwork(),
    notifications: createNotifications(clock),
    progressStorage: createKeyValueStorage('progress'),
    server: createServerConnection(getApiUrl()),
    speech: createSpeech(audioPlayer, clock),
    splashScreen,
    tokenStorage: createTokenStorage(createKeyValueStorage('installation')),
  };
}
