import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

export type ConnectionStatus = 'online' | 'offline' | 'serverUnreachable';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useRuntime().connectionStore, ({ isOnline, isServerReachable }) => {
    if (!isOnline) {
      return 'offline';
    }
    return isServerReachable ? 'online' : 'serverUnreachable';
  });
}
