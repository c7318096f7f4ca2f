import { useSyncExternalStore, type ReactElement } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { createEmitter } from './fakes/createEmitter';

/** Mounts and unmounts `<App>` from outside React, which simulates restarting the process. */
interface AppHost {
  HostedApp(): ReactElement | null;
  startApp(services: Services): void;
  /** Resolves after the app has unmounted. */
  stopApp(): Promise<void>;
}

export function createAppHost(): AppHost {
  const changes = createEmitter();
  let currentServices: Services | null = null;

  function setServices(services: Services | null): void {
    currentServices = services;
    changes.emit();
  }

  function HostedApp(): ReactElement | null {
    const services = useSyncExternalStore(changes.subscribe, () => currentServices);
    return services && <App services={services} />;
  }

  return {
    HostedApp,
    startApp: setServices,
    stopApp() {
      setServices(null);
      return new Promise((resolve) => setTimeout(resolve, 0));
    },
  };
}
