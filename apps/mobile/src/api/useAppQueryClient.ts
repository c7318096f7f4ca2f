import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { createQueryClient } from './queryClient';

/** Creates the query client, and makes it refetch on foreground and on reconnect. */
export function useAppQueryClient(): QueryClient {
  const { lifecycle, network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [lifecycle],
  );
  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    return network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [network]);

  return queryClient;
}
