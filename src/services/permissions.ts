/** "denied" can be requested (again); "blocked" can be changed only in the system's Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface LocationPermission {
  status: PermissionStatus | 'servicesDisabled';
  isBackgroundGranted: boolean;
  isPrecise: boolean;
}

export interface PermissionService {
  checkLocation(): Promise<LocationPermission>;
  requestForegroundLocation(): Promise<LocationPermission>;
  requestBackgroundLocation(): Promise<LocationPermission>;
  checkNotifications(): Promise<PermissionStatus>;
  requestNotifications(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
