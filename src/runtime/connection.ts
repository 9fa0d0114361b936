import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';

export interface ConnectionState {
  /** The device's own verdict. */
  isOnline: boolean;
  /** Whether the most recent request received a response. */
  isServerReachable: boolean;
}

/** Also tells React Query when to refetch: on reconnection, and on returning to the foreground. */
export function watchConnection({ connectivity, lifecycle }: Services): StoreApi<ConnectionState> {
  const store = createStore<ConnectionState>(() => ({ isOnline: true, isServerReachable: true }));
  connectivity.subscribe(isOnline => {
    store.setState({ isOnline, isServerReachable: true });
    onlineManager.setOnline(isOnline);
  });
  lifecycle.subscribe(isForeground => focusManager.setFocused(isForeground));
  return store;
}
