import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import { ApiError } from './errors';
import { cursorPagination } from './pagination';
import type { Schemas } from './types';
import { walkKeys } from './walkCache';

export function useWalksQuery(): UseInfiniteQueryResult<InfiniteData<Schemas['WalkPage']>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: walkKeys.list,
    queryFn: ({ pageParam, signal }) => api.get('/walks', { query: { cursor: pageParam }, signal }),
  });
}

export function useWalkTotalsQuery(): UseQueryResult<Schemas['WalkTotals']> {
  const api = useApi();
  return useQuery({
    queryKey: walkKeys.totals,
    queryFn: ({ signal }) => api.get('/me/walk-totals', { signal }),
  });
}

/** The signed-in user's own walk. Other parents' walks appear only inside their posts. */
export function useWalkQuery(walkId: string, isEnabled = true): UseQueryResult<Schemas['Walk']> {
  const api = useApi();
  return useQuery({
    queryKey: walkKeys.detail(walkId),
    enabled: isEnabled,
    async queryFn({ signal }) {
      const walk = await api.get('/walks/{id}', { path: { id: walkId }, signal });
      if (!walk.isOwner) {
        throw new ApiError(404, 'not_found', 'This walk belongs to another parent.');
      }
      return walk;
    },
  });
}

/** Stays off the disk, because its key is a whole track. */
export function usePublishPreviewQuery(
  body: Schemas['PublishPreviewInput'],
): UseQueryResult<Schemas['PublishPreview']> {
  const api = useApi();
  return useQuery({
    queryKey: [...walkKeys.all, 'routePreview', body],
    queryFn: ({ signal }) => api.post('/routes/preview', { body, signal }),
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}
