import type { StoreApi } from 'zustand/vanilla';
import type { LocationPermission, PermissionService } from '../../src/services/permissions';
import type { DeviceSettings } from './deviceSettings';

/** A refused prompt blocks the permission, as on iOS: only Settings can then change it. */
export function createFakePermissions(
  settings: StoreApi<DeviceSettings>,
  onOpenSettings: () => void,
): PermissionService {
  function updateLocation(change: Partial<LocationPermission>) {
    settings.setState(state => ({
      locationPermission: { ...state.locationPermission, ...change },
    }));
  }

  return {
    checkLocation: async () => settings.getState().locationPermission,
    async requestForegroundLocation() {
      const { locationPermission, promptAnswers } = settings.getState();
      if (locationPermission.status === 'denied') {
        updateLocation({ status: promptAnswers.location ? 'granted' : 'blocked' });
      }
      return settings.getState().locationPermission;
    },
    async requestBackgroundLocation() {
      const { locationPermission, promptAnswers } = settings.getState();
      if (locationPermission.status === 'granted' && promptAnswers.backgroundLocation) {
        updateLocation({ isBackgroundGranted: true });
      }
      return settings.getState().locationPermission;
    },
    checkNotifications: async () => settings.getState().notificationPermission,
    async requestNotifications() {
      const { notificationPermission, promptAnswers } = settings.getState();
      if (notificationPermission === 'denied') {
        settings.setState({
          notificationPermission: promptAnswers.notifications ? 'granted' : 'blocked',
        });
      }
      return settings.getState().notificationPermission;
    },
    openSettings: async () => onOpenSettings(),
  };
}
