import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import { ignoreNotFoundError } from './errors';
import { updateListedItems } from './listCache';
import { cursorPagination, prependPageItem } from './pagination';
import { postKeys } from './postCache';
import type { Schemas } from './types';

export type Comment = Schemas['Comment'];
type CommentPages = InfiniteData<Schemas['CommentPage']>;

/** Newest first. */
export function useCommentsQuery(id: string): UseInfiniteQueryResult<CommentPages> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: postKeys.comments(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/posts/{id}/comments', { path: { id }, query: { cursor }, signal }),
    staleTime: 0,
  });
}

export async function refetchPostAndComments(
  queryClient: QueryClient,
  postId: string,
): Promise<void> {
  await Promise.all(
    [postKeys.detail(postId), postKeys.comments(postId)].map(async queryKey => {
      // A first fetch that is still running may have missed the change, and would be reused.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

function removeCachedComment(queryClient: QueryClient, { id, postId }: Comment) {
  const isMatch = (comment: Comment) => comment.id === id;
  updateListedItems(queryClient, postKeys.comments(postId), isMatch, () => null);
}

export function useCreateCommentMutation(
  id: string,
): UseMutationResult<Comment, Error, Schemas['NewComment']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/posts/{id}/comments', { path: { id }, body }),
    onSuccess(comment) {
      // The realtime event can arrive before the response.
      removeCachedComment(queryClient, comment);
      queryClient.setQueryData<CommentPages>(postKeys.comments(id), pages =>
        prependPageItem(pages, comment),
      );
      void refetchPostAndComments(queryClient, id);
    },
  });
}

export function useDeleteCommentMutation(): UseMutationResult<unknown, Error, Comment> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) =>
      api.delete('/comments/{id}', { path: { id } }).catch(ignoreNotFoundError),
    onSuccess(_response, comment) {
      removeCachedComment(queryClient, comment);
      void refetchPostAndComments(queryClient, comment.postId);
    },
  });
}
