import {useEffect, useState, type ReactNode} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {ApiClient, ApiContext} from './src/api/ApiClient';
import {CrashBoundary} from './src/components/states/CrashBoundary';
import {paperTheme} from './src/constants/paperTheme';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ServicesContext} from './src/services/ServicesContext';
import type {AppServices} from './src/services/types';
import {watchSession} from './src/store/watchSession';

interface AppProps {
  services: AppServices;
  initialMetrics?: Metrics | null;
}

export default function App({services, initialMetrics}: AppProps): ReactNode {
  const [api] = useState(() => new ApiClient(services));

  useEffect(() => {
    const stopWatchingSession = watchSession(services, api);
    return () => {
      stopWatchingSession();
      api.stopPinging();
    };
  }, [services, api]);

  return (
    <ServicesContext value={services}>
      <ApiContext value={api}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeProvider theme={paperTheme}>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </ApiContext>
    </ServicesContext>
  );
}
