import {
  notifyManager,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useApi } from '../context/UserScopeContext';
import { isNotFoundError } from './errors';
import {
  findListedRoute,
  getSavedRoute,
  removeListedRoute,
  routeKeys,
  type Route,
  type RouteSummary,
} from './routeCache';
import type { Schemas } from './types';

export type { Route, RouteSummary };

/** Idle while `routeId` is undefined. */
export function useRouteQuery(routeId: string | undefined): UseQueryResult<Route> {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchRoute(id: string, signal: AbortSignal) {
    try {
      return await api.get('/routes/{id}', { path: { id }, signal });
    } catch (error) {
      if (isNotFoundError(error)) {
        removeListedRoute(queryClient, id);
        queryClient.removeQueries({ queryKey: routeKeys.saved(id) });
      }
      throw error;
    }
  }

  return useQuery({
    queryKey: routeKeys.detail(routeId),
    queryFn: routeId ? ({ signal }) => fetchRoute(routeId, signal) : skipToken,
    initialData: () => getSavedRoute(queryClient, routeId)?.route,
    initialDataUpdatedAt: 0,
  });
}

export interface RouteOrSummary extends Pick<UseQueryResult<Route>, 'error' | 'refetch'> {
  data: Route | RouteSummary | undefined;
  details: Route | undefined;
}

/** Until the route has loaded, and when it cannot, `data` is its summary from a cached list. */
export function useRouteOrSummary(routeId: string | undefined): RouteOrSummary {
  const queryClient = useQueryClient();
  const { data: details, error, refetch } = useRouteQuery(routeId);
  const findSummary = () =>
    details || !routeId ? undefined : findListedRoute(queryClient, routeId);
  const summary = useSyncExternalStore(
    useCallback(
      listener => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
      [queryClient],
    ),
    findSummary,
  );
  return { data: details ?? summary, details, error, refetch };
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
      removeListedRoute(queryClient, routeId);
      void queryClient.invalidateQueries();
    },
  });
}
