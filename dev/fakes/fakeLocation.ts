import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/services/deviceState';
import type { LocationErrorCode, LocationFix, LocationService } from '../../src/services/location';
import type { DevicePosition, DeviceSettings } from './deviceSettings';

const APPROXIMATE_ACCURACY_M = 2000;

export interface FakeLocation extends LocationService {
  isWatching(): boolean;
  /** Reports the current position, or the error that the settings cause. */
  emitFix(): void;
  /** Moves the phone, advances its clock to elapsedMs after the previous fix, and reports a fix. */
  moveTo(position: DevicePosition, elapsedMs: number): void;
}

interface Watcher {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

export function createFakeLocation(
  settings: StoreApi<DeviceSettings>,
  clock: Clock,
  /** True when the system withholds fixes from an app in the background. */
  isSuspended: () => boolean,
): FakeLocation {
  let watcher: Watcher | null = null;
  let previousFixTimeMs = clock.getTimeMs();

  function emitFixAt(timestampMs: number) {
    previousFixTimeMs = timestampMs;
    const { locationPermission, position } = settings.getState();
    if (locationPermission.status === 'servicesDisabled') {
      watcher?.onError('servicesDisabled');
    } else if (locationPermission.status !== 'granted') {
      watcher?.onError('permissionDenied');
    } else if (position && !isSuspended()) {
      const accuracyM = locationPermission.isPrecise ? position.accuracyM : APPROXIMATE_ACCURACY_M;
      watcher?.onFix({ ...position, accuracyM, timestampMs });
    }
  }

  const emitFix = () => emitFixAt(clock.getTimeMs());

  return {
    emitFix,
    isWatching: () => watcher !== null,
    watchPosition(onFix, onError) {
      if (watcher) {
        throw new Error('watchPosition supports one watcher at a time');
      }
      watcher = { onFix, onError };
      void Promise.resolve().then(emitFix);
      return () => {
        watcher = null;
      };
    },
    moveTo({ lat, lng, accuracyM, altitudeM }, elapsedMs) {
      const timestampMs = Math.max(previousFixTimeMs + elapsedMs, clock.getTimeMs());
      settings.setState({
        position: { lat, lng, accuracyM, altitudeM },
        clockOffsetMs: timestampMs - Date.now(),
      });
      emitFixAt(timestampMs);
    },
  };
}
