import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationErrorCode, LocationFix, LocationService } from '../services/location';
import type { Unsubscribe } from '../services/subscription';

interface LocationWatcherState {
  /** The latest valid fix at any accuracy. Null while the watcher is stopped or has no fix. */
  fix: LocationFix | null;
  /** The latest error since that fix. */
  errorCode: LocationErrorCode | null;
}

/** Shares the device's single watcher, which runs only while it has a subscriber. */
export interface LocationWatcher {
  /** Reading the store does not start the watcher. */
  store: StoreApi<LocationWatcherState>;
  subscribe(
    onFix?: (fix: LocationFix) => void,
    onError?: (code: LocationErrorCode) => void,
  ): Unsubscribe;
  /** Call after a permission change: a watch that the device refused does not recover unaided. */
  restart(): void;
}

/** Devices report (0, 0) or a non-positive accuracy when they have no position. */
function isValidFix({ lat, lng, accuracyM, timestampMs }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) && accuracyM > 0 && Number.isFinite(timestampMs);
}

export function createLocationWatcher(location: LocationService): LocationWatcher {
  const store = createStore<LocationWatcherState>(() => ({ fix: null, errorCode: null }));
  const subscribers = new Set<{
    onFix?: (fix: LocationFix) => void;
    onError?: (code: LocationErrorCode) => void;
  }>();
  let stopDeviceWatch: Unsubscribe | null = null;

  function publishFix(fix: LocationFix) {
    if (isValidFix(fix)) {
      store.setState({ fix, errorCode: null });
      subscribers.forEach(({ onFix }) => onFix?.(fix));
    }
  }

  function publishError(errorCode: LocationErrorCode) {
    store.setState({ errorCode });
    subscribers.forEach(({ onError }) => onError?.(errorCode));
  }

  function restart() {
    stopDeviceWatch?.();
    store.setState({ fix: null, errorCode: null });
    stopDeviceWatch =
      subscribers.size > 0 ? location.watchPosition(publishFix, publishError) : null;
  }

  return {
    store,
    restart,
    subscribe(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      if (subscribers.size === 1) {
        restart();
      }
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          restart();
        }
      };
    },
  };
}
