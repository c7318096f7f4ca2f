import { AppState } from 'react-native';

import type { Lifecycle } from '../device';

/** `inactive` counts as background: iOS can terminate the app from the app switcher in it. */
export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
