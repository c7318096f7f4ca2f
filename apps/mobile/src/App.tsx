import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useAppQueryClient } from './api/useAppQueryClient';
import { SnackbarProvider } from './components/Snackbar';
import { RootNavigation } from './navigation/RootNavigation';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { StartupGate } from './screens/startup/StartupGate';
import { WriteFailureReporter } from './screens/startup/WriteFailureReporter';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { useAppSelector } from './store/hooks';
import { selectPreferences } from './store/settings/preferencesSlice';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StartupGate>
            {(store) => (
              <Provider store={store}>
                <RehydratedApp />
              </Provider>
            )}
          </StartupGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function RehydratedApp(): ReactElement {
  const { theme } = useAppSelector(selectPreferences);
  const queryClient = useAppQueryClient();
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider preference={theme}>
        <ErrorBoundary>
          <SnackbarProvider>
            <RootNavigation />
            <WriteFailureReporter />
          </SnackbarProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
