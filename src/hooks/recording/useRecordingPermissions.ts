import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { getGpsStatus } from '../../recording/gpsStatus';
import { getLocationIssue, type LocationIssue } from '../../recording/locationIssue';
import type { PermissionService } from '../../services/permissions';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Location can be switched on or off from the notification shade, which raises no event. */
const POLL_INTERVAL_MS = 2000;

export interface RecordingPermissions {
  locationIssue: LocationIssue | null;
  isBackgroundGranted: boolean;
  /** Always false on iOS, which shows its own location indicator instead of a notification. */
  isNotificationHidden: boolean;
}

export function getRecordingPermissionsQuery(
  permissions: PermissionService,
): UseQueryOptions<RecordingPermissions, Error, RecordingPermissions, string[]> {
  return queryOptions({
    queryKey: ['recordingPermissions'],
    async queryFn() {
      const [location, notificationStatus] = await Promise.all([
        permissions.checkLocation(),
        permissions.checkNotifications(),
      ]);
      return {
        locationIssue: getLocationIssue(location),
        isBackgroundGranted: location.isBackgroundGranted,
        isNotificationHidden: Platform.OS !== 'ios' && notificationStatus !== 'granted',
      };
    },
    staleTime: 0,
    meta: { persistence: 'none' },
  });
}

/** Undefined until the first check. Checks again for as long as the screen is visible. */
export function useRecordingPermissions(): RecordingPermissions | undefined {
  const { permissions } = useServices();
  const { locationWatcher } = useUserScope();
  const { data } = useQuery({
    ...getRecordingPermissionsQuery(permissions),
    enabled: useIsScreenVisible(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  const isLocationUsable = data?.locationIssue === null;
  useEffect(() => {
    const { fix, errorCode } = locationWatcher.store.getState();
    if (isLocationUsable && (errorCode || getGpsStatus(fix) === 'weak')) {
      locationWatcher.restart();
    }
  }, [isLocationUsable, locationWatcher]);

  return data;
}
