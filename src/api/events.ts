import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { Coordinate } from '../utils/geometry';
import type { ApiClient } from './client';
import { isNotFoundError } from './errors';
import { eventKeys, removeListedEvent, storeEvent, type EventDetail } from './eventCache';
import { limits } from './generated/limits';
import { withOfflineFallback } from './listCache';
import { cursorPagination } from './pagination';
import type { Schemas } from './types';

type EventPage = Schemas['EventPage'];
export type EventsQuery = UseInfiniteQueryResult<InfiniteData<EventPage>>;

export function useNearbyEventsQuery(origin: Coordinate): EventsQuery {
  const api = useApi();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: eventKeys.nearby(origin),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/events', {
        query: { ...origin, radiusKm: limits.eventRadiusKm.default, cursor },
        signal,
      }),
  });
  return withOfflineFallback(useQueryClient(), query, eventKeys.allNearby);
}

/** The first page also drives the reminders, so it is as large as the API allows. */
export function getOwnEventsQuery(
  api: ApiClient,
): UseInfiniteQueryOptions<
  EventPage,
  Error,
  InfiniteData<EventPage>,
  QueryKey,
  string | undefined
> {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: eventKeys.own as QueryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/me/events', { query: { cursor, limit: limits.pageSize.max }, signal }),
  });
}

export function useOwnEventsQuery(): EventsQuery {
  return useInfiniteQuery(getOwnEventsQuery(useApi()));
}

export function getEventQuery(api: ApiClient, id: string): UseQueryOptions<EventDetail> {
  return {
    queryKey: eventKeys.detail(id),
    queryFn: ({ client, signal }) =>
      api.get('/events/{id}', { path: { id }, signal }).catch(error => {
        if (isNotFoundError(error)) {
          removeListedEvent(client, id);
        }
        throw error;
      }),
  };
}

export function useEventQuery(id: string): UseQueryResult<EventDetail> {
  return useQuery(getEventQuery(useApi(), id));
}

export function useAttendeesQuery(
  id: string,
): UseInfiniteQueryResult<InfiniteData<Schemas['AttendeePage']>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: eventKeys.attendees(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/events/{id}/attendees', { path: { id }, query: { cursor }, signal }),
  });
}

/** Not optimistic: only the server knows whether the event has capacity left. */
export function useAttendanceMutation(id: string): UseMutationResult<EventDetail, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isGoing =>
      isGoing
        ? api.post('/events/{id}/attendance', { path: { id } })
        : api.delete('/events/{id}/attendance', { path: { id } }),
    onSuccess: event => storeEvent(queryClient, event),
    onError: () => void queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  });
}

export function useCancelEventMutation(id: string): UseMutationResult<EventDetail, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/events/{id}/cancel', { path: { id } }),
    onSuccess: event => storeEvent(queryClient, event),
  });
}

export function useRemoveAttendeeMutation(id: string): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: userId => api.delete('/events/{id}/attendees/{userId}', { path: { id, userId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  });
}
