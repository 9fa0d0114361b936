import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as Permissions from 'react-native-permissions';
import type { LocationPermission, PermissionService, PermissionStatus } from '../permissions';

const { ANDROID, IOS } = Permissions.PERMISSIONS;

interface LocationAuthorization {
  checkForeground(): Promise<Permissions.PermissionStatus>;
  requestForeground(): Promise<Permissions.PermissionStatus>;
  /** Rejects on iOS unless foreground location is granted. */
  checkIsPrecise(): Promise<boolean>;
  backgroundPermission: Permissions.Permission;
}

const iosAuthorization: LocationAuthorization = {
  checkForeground: () => Permissions.check(IOS.LOCATION_WHEN_IN_USE),
  requestForeground: () => Permissions.request(IOS.LOCATION_WHEN_IN_USE),
  checkIsPrecise: async () => (await Permissions.checkLocationAccuracy()) === 'full',
  backgroundPermission: IOS.LOCATION_ALWAYS,
};

const androidAuthorization: LocationAuthorization = {
  checkForeground: () => Permissions.check(ANDROID.ACCESS_COARSE_LOCATION),
  async requestForeground() {
    // Android 12+ ignores a request for fine location that omits coarse location.
    const statuses = await Permissions.requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ANDROID.ACCESS_COARSE_LOCATION];
  },
  checkIsPrecise: async () => (await Permissions.check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
  backgroundPermission: ANDROID.ACCESS_BACKGROUND_LOCATION,
};

const STATUS_BY_RESULT: Record<Permissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android reports "blocked" only from a request, so later checks have to remember it. */
function createStatusTracker() {
  let isBlocked = false;
  return {
    recordRequest(result: Permissions.PermissionStatus): PermissionStatus {
      isBlocked = Platform.OS === 'android' && result === 'blocked';
      return STATUS_BY_RESULT[result];
    },
    resolveCheck(result: Permissions.PermissionStatus): PermissionStatus {
      return isBlocked && result === 'denied' ? 'blocked' : STATUS_BY_RESULT[result];
    },
  };
}

export function createPermissionService(): PermissionService {
  const authorization = Platform.OS === 'ios' ? iosAuthorization : androidAuthorization;
  const locationTracker = createStatusTracker();
  const notificationTracker = createStatusTracker();

  async function checkLocation(): Promise<LocationPermission> {
    if (!(await isLocationEnabled())) {
      return { status: 'servicesDisabled', isBackgroundGranted: false, isPrecise: false };
    }
    const status = locationTracker.resolveCheck(await authorization.checkForeground());
    if (status !== 'granted') {
      return { status, isBackgroundGranted: false, isPrecise: false };
    }
    const backgroundResult = await Permissions.check(authorization.backgroundPermission);
    return {
      status,
      // Before Android 10 the permission is unavailable, and foreground location includes it.
      isBackgroundGranted: backgroundResult === 'granted' || backgroundResult === 'unavailable',
      isPrecise: await authorization.checkIsPrecise(),
    };
  }

  return {
    checkLocation,
    async requestForegroundLocation() {
      locationTracker.recordRequest(await authorization.requestForeground());
      return checkLocation();
    },
    async requestBackgroundLocation() {
      // Without foreground location, Android refuses and iOS reports a provisional grant.
      if ((await authorization.checkForeground()) === 'granted') {
        await Permissions.request(authorization.backgroundPermission);
      }
      return checkLocation();
    },
    async checkNotifications() {
      const { status } = await Permissions.checkNotifications();
      return notificationTracker.resolveCheck(status);
    },
    async requestNotifications() {
      const { status } = await Permissions.requestNotifications(['alert', 'sound']);
      return notificationTracker.recordRequest(status);
    },
    openSettings: () => Permissions.openSettings(),
  };
}
