import type { ReactElement } from 'react';

import type { KeyValueStorage } from '../src/services/storage';
import { createAppRuntime } from '../src/store/createAppRuntime';
import type { AppThunk } from '../src/store/types';
import { createAppHost } from './createAppHost';
import { createDevEnvironment, type PlatformServices } from './panel/devEnvironment';
import { DevPanel } from './panel/DevPanel';

/** Returns the root component of a development entry: the app, and the dev panel beside it. */
export function createDevRoot(
  platform: PlatformServices,
  devStorage: KeyValueStorage,
): () => ReactElement {
  const environment = createDevEnvironment(platform, devStorage);
  const { HostedApp, startApp, stopApp } = createAppHost();

  async function restartApp(thunk?: AppThunk<Promise<void>>): Promise<void> {
    await stopApp();
    const services = environment.createServices();
    try {
      if (thunk !== undefined) {
        const { store } = await createAppRuntime(services);
        await store.dispatch(thunk);
      }
    } finally {
      startApp(services);
    }
  }

  startApp(environment.createServices());
  return function DevRoot() {
    return (
      <>
        <HostedApp />
        <DevPanel environment={environment} restartApp={restartApp} />
      </>
    );
  };
}
