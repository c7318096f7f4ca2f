import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../device';

export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that requests are attempted.
  let isOnline = true;

  // The default reachability probe requests a Google host, which mainland China blocks.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      [...listeners].forEach((listener) => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
