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
import { removePostsAndComments } from './postCache';
import type { Schemas } from './types';

export type BlockedUser = Schemas['BlockedUser'];

export function useBlockedUsersQuery(): UseInfiniteQueryResult<
  InfiniteData<Schemas['BlockedUserPage']>
> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['blockedUsers'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/blocks', { query: { cursor: pageParam }, signal }),
  });
}

export function useBlockMutation(): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: blockedId => api.post('/blocks', { body: { blockedId } }),
    onSuccess(_response, blockedId) {
      removePostsAndComments(queryClient, blockedId);
      // Any other query can hold the user's content too. Only active ones refetch now, and the
      // rest would show it offline.
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(blockedId),
      });
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockMutation(): UseMutationResult<undefined, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/blocks/{id}', { path: { id } }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
