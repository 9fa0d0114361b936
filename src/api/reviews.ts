import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import { cursorPagination } from './pagination';
import { cacheOwnReview, getSavedRoute, routeKeys, type Review } from './routeCache';
import type { Page } from './types';

export function useReviewsQuery(
  routeId: string,
): UseInfiniteQueryResult<InfiniteData<Page<Review>>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: routeKeys.reviews(routeId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/routes/{id}/reviews', { path: { id: routeId }, query: { cursor }, signal }),
    initialData() {
      const page = getSavedRoute(queryClient, routeId)?.reviewPage;
      return page && { pages: [page], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
  });
}

export function useReviewDeletion(routeId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/routes/{id}/reviews/mine', { path: { id: routeId } }),
    onSuccess: () => cacheOwnReview(queryClient, routeId, null),
  });
}
