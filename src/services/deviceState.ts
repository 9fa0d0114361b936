import type { Unsubscribe } from './subscription';

export interface ConnectivityService {
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds, comparable with the timestamps of location fixes. */
  getTimeMs(): number;
}
