import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { ApiClient } from './client';
import { updatePageItems } from './pagination';
import type { Page, Schemas } from './types';

export type Route = Schemas['Route'];
export type RouteSummary = Schemas['RouteSummary'];

export const routeKeys = {
  all: ['routes'] as const,
  /** Every query under this key holds pages of RouteSummary. */
  lists: ['routes', 'list'] as const,
  searches: ['routes', 'list', 'search'] as const,
  favourites: ['routes', 'list', 'favourites'] as const,
  pins: ['routes', 'pins'] as const,
  detail: (routeId: string | undefined) => ['routes', 'detail', routeId] as const,
  reviews: (routeId: string) => ['routes', 'reviews', routeId] as const,
};

export function createRouteQueryOptions(api: ApiClient, routeId: string | undefined) {
  return queryOptions({
    queryKey: routeKeys.detail(routeId),
    queryFn: routeId
      ? ({ signal }) => api.get('/routes/{id}', { path: { id: routeId }, signal })
      : skipToken,
  });
}

/** Idle while `routeId` is undefined. */
export function useRouteQuery(routeId: string | undefined): UseQueryResult<Route> {
  return useQuery(createRouteQueryOptions(useApi(), routeId));
}

/** Rewrites the cached lists under `queryKey` that contain the route, and leaves the others alone. */
export function updateRouteLists(
  queryClient: QueryClient,
  routeId: string,
  updateItems: (items: RouteSummary[]) => RouteSummary[],
  queryKey: readonly string[] = routeKeys.lists,
): void {
  const lists = queryClient.getQueriesData<InfiniteData<Page<RouteSummary>>>({ queryKey });
  for (const [listKey, data] of lists) {
    if (data?.pages.some(page => page.items.some(item => item.id === routeId))) {
      // Keeping the timestamp keeps the list's age, by which the latest search is identified.
      const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt;
      queryClient.setQueryData(listKey, updatePageItems(data, updateItems), { updatedAt });
    }
  }
}

export function useRouteUpdate(
  routeId: string,
): (changes: Schemas['RouteUpdate']) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async body => {
    const route = await api.patch('/routes/{id}', { path: { id: routeId }, body });
    queryClient.setQueryData(routeKeys.detail(routeId), route);
    // Walks, posts and events show the route too.
    void queryClient.invalidateQueries();
  };
}

export function useRouteDeletion(routeId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/routes/{id}', { path: { id: routeId } }),
    onSuccess() {
      updateRouteLists(queryClient, routeId, items => items.filter(item => item.id !== routeId));
      void queryClient.invalidateQueries();
    },
  });
}
