import { type ReactElement, useEffect, useState } from 'react';

import type { Unsubscribe } from '../../services/device';
import { useServices } from '../../services/ServicesContext';
import { createAppRuntime } from '../../store/createAppRuntime';
import type { AppStore } from '../../store/types';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { startBackgroundTasks } from './startBackgroundTasks';
import { StorageErrorScreen } from './StorageErrorScreen';

type StartupState = { status: 'loading' | 'failed' } | { status: 'ready'; store: AppStore };

interface StartupGateProps {
  children: (store: AppStore) => ReactElement;
}

/** Keeps the splash screen until the store is rehydrated, and runs the background tasks. */
export function StartupGate({ children }: StartupGateProps): ReactElement | null {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let stopTasks: Unsubscribe | undefined;
    createAppRuntime(services).then(
      (runtime) => {
        if (isCurrent) {
          stopTasks = startBackgroundTasks(runtime);
          setState({ status: 'ready', store: runtime.store });
        }
      },
      (error: Error) => {
        services.crashReporter.reportError(error);
        if (isCurrent) {
          setState({ status: 'failed' });
        }
      },
    );
    return () => {
      isCurrent = false;
      stopTasks?.();
    };
  }, [services, retryCount]);

  useEffect(() => {
    if (state.status !== 'loading') {
      services.splashScreen.hide();
    }
  }, [services, state.status]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <StorageErrorScreen
            hasRetried={retryCount > 0}
            onRetry={() => setRetryCount(retryCount + 1)}
          />
        </ThemeProvider>
      );
    case 'ready':
      return children(state.store);
  }
}
