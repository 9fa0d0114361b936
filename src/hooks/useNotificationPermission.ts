import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

interface NotificationPermission {
  /** False until the first check has finished. */
  isRefused: boolean;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  /** As requestPermission, but opens Settings when no prompt is allowed. */
  enableNotifications(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.checkNotifications(),
    staleTime: 0,
    meta: { persistence: 'none' },
  });

  async function requestPermission() {
    if (status === 'denied') {
      await permissions.requestNotifications();
      await refetch();
    }
  }

  return {
    isRefused: status !== undefined && status !== 'granted',
    requestPermission,
    enableNotifications:
      status === 'blocked' ? () => permissions.openSettings() : requestPermission,
  };
}
