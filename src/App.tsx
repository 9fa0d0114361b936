import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { RuntimeContext } from './context/RuntimeContext';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeProvider';
import { ToastProvider } from './context/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import { getAppRuntime, type AppRuntime } from './runtime/appRuntime';
import { receiveInitialUrl } from './runtime/incomingLinks';
import type { Services } from './services';

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    async function loadRuntime() {
      const loadedRuntime = await getAppRuntime(services);
      setRuntime(loadedRuntime);
      await receiveInitialUrl(services, loadedRuntime.incomingLinkStore);
    }
    loadRuntime().catch(services.crashReporter.reportError);
  }, [services]);

  // The launch screen's background shows while local storage is read.
  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <RuntimeContext.Provider value={runtime}>
            <ThemeProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </RuntimeContext.Provider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
