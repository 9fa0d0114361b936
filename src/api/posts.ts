import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { Coordinate } from '../utils/geometry';
import { ignoreNotFoundError, isNotFoundError } from './errors';
import { withOfflineFallback } from './listCache';
import { cursorPagination } from './pagination';
import {
  findListedPost,
  postKeys,
  removeListedPost,
  updateListedPost,
  type Post,
  type PostPages,
} from './postCache';
import { walkKeys } from './walkCache';

export type PostsQuery = UseInfiniteQueryResult<PostPages>;

export function useFollowingFeedQuery(): PostsQuery {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: postKeys.following,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/feed', { query: { tab: 'following', cursor }, signal }),
  });
}

/** Without a network, a new origin shows the posts of the last one. */
export function useNearbyFeedQuery(origin: Coordinate): PostsQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: postKeys.nearby(origin),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/feed', { query: { tab: 'nearby', ...origin, cursor }, signal }),
  });
  return withOfflineFallback(queryClient, query, postKeys.allNearby);
}

export function useAuthorPostsQuery(id: string): PostsQuery {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: postKeys.byAuthor(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/users/{id}/posts', { path: { id }, query: { cursor }, signal }),
  });
}

/** Starts from a list's copy of the post, and keeps the lists in step with what it fetches. */
export function usePostQuery(id: string): UseQueryResult<Post> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(id),
    async queryFn({ signal }) {
      try {
        const post = await api.get('/posts/{id}', { path: { id }, signal });
        updateListedPost(queryClient, id, () => post);
        return post;
      } catch (error) {
        if (isNotFoundError(error)) {
          removeListedPost(queryClient, id);
        }
        throw error;
      }
    },
    initialData: () => findListedPost(queryClient, id),
    staleTime: 0,
  });
}

export function useDeletePostMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/posts/{id}', { path: { id } }).catch(ignoreNotFoundError),
    onSuccess(_response, id) {
      removeListedPost(queryClient, id);
      // Deleting a walk's last post makes the walk private.
      void queryClient.invalidateQueries({ queryKey: walkKeys.all });
    },
  });
}
