import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService, LifecycleService } from '../deviceState';

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // configure discards existing subscriptions, and its default probe contacts a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any status proves a connection. A failing server is reported by the request that meets it.
    reachabilityTest: async () => true,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

/** iOS is "inactive" while it shows a permission dialog over the visible app. */
function isForegroundState(state: string): boolean {
  return state !== 'background';
}

export const lifecycleService: LifecycleService = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
