import type { LocationFix } from '../../src/services/location';
import type { PushMessage } from '../../src/services/notifications';
import type { LocationPermission, PermissionStatus } from '../../src/services/permissions';

export type DevicePosition = Omit<LocationFix, 'timestampMs'>;

/** The state of a fake phone that outlives the app's process. */
export interface DeviceSettings {
  isOnline: boolean;
  isDiskFull: boolean;
  /** Null means no GPS signal. */
  position: DevicePosition | null;
  locationPermission: LocationPermission;
  notificationPermission: PermissionStatus;
  /** What the user answers to the system's prompts. */
  promptAnswers: { location: boolean; backgroundLocation: boolean; notifications: boolean };
  /** How far the phone's clock is ahead of real time, after a replay at high speed. */
  clockOffsetMs: number;
  keychainSecret: string | null;
  scheduledMessages: { message: PushMessage; timestampMs: number }[];
}

/** Kaisaniemi Park, in the sample region. */
export const SAMPLE_POSITION: DevicePosition = {
  lat: 60.1745,
  lng: 24.9445,
  accuracyM: 5,
  altitudeM: 12,
};

export const GRANTED_LOCATION: LocationPermission = {
  status: 'granted',
  isBackgroundGranted: true,
  isPrecise: true,
};

/** A fresh installation that has not asked for any permission. */
export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOnline: true,
  isDiskFull: false,
  position: SAMPLE_POSITION,
  locationPermission: { status: 'denied', isBackgroundGranted: false, isPrecise: true },
  notificationPermission: 'denied',
  promptAnswers: { location: true, backgroundLocation: true, notifications: true },
  clockOffsetMs: 0,
  keychainSecret: null,
  scheduledMessages: [],
};
