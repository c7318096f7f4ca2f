import type { Services } from '../../src/services/services';
import { createInMemoryServer, type InMemoryServer } from '../server/createInMemoryServer';
import { connectThroughNetwork } from '../server/faults';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './audio';
import { createFakeBilling, type FakeBilling } from './billing';
import {
  createFakeClock,
  createFakeCrashReporter,
  createFakeFileSharing,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeSplashScreen,
  type FakeClock,
  type FakeCrashReporter,
  type FakeFileSharing,
  type FakeKeepAwake,
  type FakeLifecycle,
  type FakeNetwork,
  type FakeSplashScreen,
} from './device';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createSeededRandom } from './random';
import { createFakeSpeech, type FakeSpeech } from './speech';
import {
  createFakeStorage,
  createFakeTokenStorage,
  type FakeStorage,
  type FakeTokenStorage,
} from './storage';

export interface FakeServices extends Services {
  audioPlayer: FakeAudioPlayer;
  billing: FakeBilling;
  cacheStorage: FakeStorage;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  fileSharing: FakeFileSharing;
  /** The server behind `server`. Two devices that share it sync with each other. */
  inMemoryServer: InMemoryServer;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifications: FakeNotifications;
  progressStorage: FakeStorage;
  speech: FakeSpeech;
  splashScreen: FakeSplashScreen;
  tokenStorage: FakeTokenStorage;
}

/** Returns the services of one simulated device. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    clock = createFakeClock(),
    network = createFakeNetwork(),
    inMemoryServer = createInMemoryServer({ clock }),
    server = inMemoryServer.connection,
  } = overrides;
  return {
    audioPlayer: createFakeAudioPlayer(),
    billing: createFakeBilling(clock),
    cacheStorage: createFakeStorage(),
    clock,
    crashReporter: createFakeCrashReporter(),
    fileSharing: createFakeFileSharing(),
    getRandom: createSeededRandom(),
    inMemoryServer,
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    network,
    notifications: createFakeNotifications(clock),
    progressStorage: createFakeStorage(),
    speech: createFakeSpeech(),
    splashScreen: createFakeSplashScreen(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
    server: connectThroughNetwork(server, network),
  };
}
