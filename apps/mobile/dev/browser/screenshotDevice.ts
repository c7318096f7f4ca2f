import type { UnknownAction } from '@reduxjs/toolkit';
import { registerRootComponent } from 'expo';

import type { UserSettings } from '../../src/api/generated/types.gen';
import type { RecordBatch } from '../../src/domain/records';
import { downloadRequiredBooks, refreshCatalog } from '../../src/store/content/contentThunks';
import { createAppRuntime } from '../../src/store/createAppRuntime';
import { saveRecords } from '../../src/store/records/recordThunks';
import { saveSettings } from '../../src/store/settings/settingsThunks';
import { createAppHost } from '../createAppHost';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/device';
import { loadHistory, signInAsTestAccount } from '../learner/learnerThunks';
import type { Content } from '../server/content';
import { createInMemoryServer, type InMemoryServer } from '../server/createInMemoryServer';
import type { TestAccount } from '../server/routes';

/** What the device has stored before the app starts. The fields are applied in this order. */
export interface StoredState {
  account?: TestAccount;
  settings?: Partial<UserSettings>;
  historyDayCount?: number;
  records?: RecordBatch;
  /** Plain Redux actions. Only their effect on persisted slices reaches the app. */
  actions?: UnknownAction[];
}

/** A device made of fakes, which the screenshot tests control from outside the page. */
export interface ScreenshotDevice {
  services: FakeServices;
  server: InMemoryServer;
  /** Sets the clock, which keeps running. */
  setTime(timeMs: number): void;
  storeState(state: StoredState): Promise<void>;
  restartApp(): Promise<void>;
}

declare global {
  interface Window {
    createScreenshotDevice: typeof createScreenshotDevice;
  }
}

export function createScreenshotDevice(content: Content): ScreenshotDevice {
  const clock = createFakeClock();
  const server = createInMemoryServer({ clock, content });
  const services = createFakeServices({ clock, inMemoryServer: server });
  const { HostedApp, startApp, stopApp } = createAppHost();
  registerRootComponent(HostedApp);

  return {
    services,
    server,
    setTime: (timeMs) => clock.setOffsetMs(timeMs - Date.now()),
    async storeState({ account, settings, historyDayCount, records, actions = [] }) {
      const { store } = await createAppRuntime(services);
      if (account) {
        await store.dispatch(signInAsTestAccount(account));
      }
      if (settings) {
        store.dispatch(saveSettings(settings));
      }
      if (historyDayCount) {
        await store.dispatch(loadHistory(historyDayCount));
      }
      if (records) {
        store.dispatch(saveRecords(records));
      }
      if (settings?.activeBookId || records?.cards) {
        await store.dispatch(refreshCatalog());
        await store.dispatch(downloadRequiredBooks());
      }
      actions.forEach((action) => store.dispatch(action));
    },
    async restartApp() {
      await stopApp();
      startApp(services);
    },
  };
}
