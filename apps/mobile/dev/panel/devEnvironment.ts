import type { Services } from '../../src/services/services';
import type { KeyValueStorage } from '../../src/services/storage';
import { createFakeBilling, type BillingOutcome, type FakeBilling } from '../fakes/billing';
import { createFakeClock, createFakeNetwork } from '../fakes/device';
import { createInMemoryServer, type InMemoryServer } from '../server/createInMemoryServer';
import { connectThroughNetwork, injectFaults, type Faults } from '../server/faults';

const SETTINGS_KEY = 'settings';

export interface DevSettings extends Pick<Faults, 'latencyMs' | 'errorStatus'> {
  usesInMemoryServer: boolean;
  isOffline: boolean;
  clockOffsetMs: number;
  billingOutcome: BillingOutcome;
}

const DEFAULT_SETTINGS: DevSettings = {
  usesInMemoryServer: false,
  isOffline: false,
  clockOffsetMs: 0,
  billingOutcome: 'success',
};

/** The native adapters, or their browser stand-ins. */
export type PlatformServices = Omit<Services, 'billing' | 'clock'>;

export interface DevEnvironment {
  billing: FakeBilling;
  inMemoryServer: InMemoryServer;
  getSettings(): DevSettings;
  /** Takes effect at once, except `usesInMemoryServer`, which `createServices` reads. */
  updateSettings(changes: Partial<DevSettings>): void;
  createServices(): Services;
}

/** `devStorage` keeps the settings and the fake store's purchase across restarts. */
export function createDevEnvironment(
  platform: PlatformServices,
  devStorage: KeyValueStorage,
): DevEnvironment {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  const billing = createFakeBilling(clock, devStorage);
  const inMemoryServer = createInMemoryServer({ clock, getRandom: Math.random });
  let settings: DevSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(devStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };

  function applySettings(): void {
    clock.setOffsetMs(settings.clockOffsetMs);
    billing.setOutcome(settings.billingOutcome);
    network.setOnline(platform.network.isOnline() && !settings.isOffline);
  }

  function createServices(): Services {
    const server = settings.usesInMemoryServer ? inMemoryServer.connection : platform.server;
    return {
      ...platform,
      billing,
      clock,
      network,
      server: connectThroughNetwork(
        injectFaults(server, () => settings),
        network,
      ),
      notifications: {
        ...platform.notifications,
        // The platform triggers notifications by the real clock.
        schedule: (notification) =>
          platform.notifications.schedule({
            ...notification,
            triggerAtMs: notification.triggerAtMs - settings.clockOffsetMs,
          }),
      },
    };
  }

  applySettings();
  platform.network.subscribe(applySettings);
  return {
    billing,
    inMemoryServer,
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      devStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      applySettings();
    },
    createServices,
  };
}
