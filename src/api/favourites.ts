import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import { useOptimisticToggle } from '../hooks/useOptimisticToggle';
import { limits } from './generated/limits';
import { cursorPagination } from './pagination';
import { cacheFavourite, routeKeys, type RouteSummary } from './routeCache';
import type { Page } from './types';

export function useFavouritesQuery(): UseInfiniteQueryResult<InfiniteData<Page<RouteSummary>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: routeKeys.favourites,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/me/favourites', { query: { cursor, limit: limits.pageSize.max }, signal }),
    meta: { persistence: 'pinned' },
  });
}

export function useFavouriteToggle(routeId: string): (isFavourite: boolean) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = { path: { id: routeId } };
  return useOptimisticToggle({
    key: `favourite/${routeId}`,
    writeCache: isFavourite => cacheFavourite(queryClient, routeId, isFavourite),
    sendRequest: isFavourite =>
      isFavourite
        ? api.put('/me/favourites/{id}', options)
        : api.delete('/me/favourites/{id}', options),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: routeKeys.favourites }),
  });
}
