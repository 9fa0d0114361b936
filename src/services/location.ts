import type { Unsubscribe } from './subscription';

/** A position as the device reports it, before any filtering. */
export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  altitudeM: number | null;
  /** Time of the fix, in epoch milliseconds. */
  timestampMs: number;
}

export type LocationErrorCode = 'permissionDenied' | 'servicesDisabled' | 'unavailable';

export interface LocationService {
  /**
   * Starts the device's watcher, at about one fix a second. The device supports one watcher at a
   * time, so the app subscribes through its shared location watcher instead of calling this.
   */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}
