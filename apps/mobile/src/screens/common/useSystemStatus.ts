import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

/**
 * Reads a value that the learner can change in the system settings, each time the screen gains
 * focus or the app returns to the foreground. It is null until the first read ends.
 * `readStatus` must be a stable function.
 */
export function useSystemStatus<Status>(
  readStatus: (services: Services) => Promise<Status>,
): [status: Status | null, refreshStatus: () => void] {
  const services = useServices();
  const [status, setStatus] = useState<Status | null>(null);

  const refreshStatus = useCallback(() => {
    readStatus(services).then(setStatus, (error: Error) =>
      services.crashReporter.reportError(error),
    );
  }, [readStatus, services]);

  useFocusEffect(
    useCallback(() => {
      refreshStatus();
      return services.lifecycle.subscribe((isForeground) => isForeground && refreshStatus());
    }, [refreshStatus, services]),
  );

  return [status, refreshStatus];
}
