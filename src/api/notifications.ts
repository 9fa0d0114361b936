import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { ApiClient } from './client';
import { updateListedItems } from './listCache';
import { cursorPagination } from './pagination';
import type { Schemas } from './types';

export type StoredNotification = Schemas['Notification'];
export type NotificationPreferences = Schemas['NotificationPreferences'];

export const notificationKeys = {
  list: ['notifications'],
  preferences: ['notificationPreferences'],
} as const;

export function useNotificationsQuery(): UseInfiniteQueryResult<
  InfiniteData<Schemas['NotificationPage']>
> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/me/notifications', { query: { cursor }, signal }),
  });
}

export function useMarkReadMutation(): UseMutationResult<undefined, Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ids => api.patch('/me/notifications', { body: { ids, state: 'read' } }),
    onSuccess: (_response, ids) =>
      updateListedItems<StoredNotification>(
        queryClient,
        notificationKeys.list,
        notification => ids.includes(notification.id),
        notification => ({ ...notification, isRead: true }),
      ),
  });
}

export function getPreferencesQuery(api: ApiClient): UseQueryOptions<NotificationPreferences> {
  return {
    queryKey: notificationKeys.preferences,
    queryFn: ({ signal }) => api.get('/me/notification-preferences', { signal }),
  };
}

export function usePreferencesQuery(): UseQueryResult<NotificationPreferences> {
  return useQuery(getPreferencesQuery(useApi()));
}

export function usePreferencesMutation(): UseMutationResult<
  NotificationPreferences,
  Error,
  Partial<NotificationPreferences>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends rapid changes in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: body => api.patch('/me/notification-preferences', { body }),
    onSuccess: preferences => queryClient.setQueryData(notificationKeys.preferences, preferences),
  });
}
