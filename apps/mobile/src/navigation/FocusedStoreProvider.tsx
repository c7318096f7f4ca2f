import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '../store/hooks';
import type { AppStore } from '../store/types';

/**
 * Notifies a screen of store changes only while it is focused, and once when it regains focus. An
 * answer therefore runs no selector and no render in the screens behind the current one.
 */
function FocusedStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();

  const focusedStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        return () => {
          unsubscribeFromStore();
          unsubscribeFromFocus();
        };
      },
    }),
    [navigation, store],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
