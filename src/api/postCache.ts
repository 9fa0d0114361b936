import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Coordinate } from '../utils/geometry';
import { updateListedItems } from './listCache';
import { getPageItems, prependPageItem } from './pagination';
import type { Schemas } from './types';

export type Post = Schemas['Post'];
export type PostPages = InfiniteData<Schemas['PostPage']>;

export const postKeys = {
  lists: ['posts', 'list'],
  following: ['posts', 'list', 'following'],
  allNearby: ['posts', 'list', 'nearby'],
  nearby: (origin: Coordinate): QueryKey => ['posts', 'list', 'nearby', origin],
  byAuthor: (authorId: string): QueryKey => ['posts', 'list', 'author', authorId],
  detail: (postId: string): QueryKey => ['posts', 'detail', postId],
  allComments: ['posts', 'comments'],
  comments: (postId: string): QueryKey => ['posts', 'comments', postId],
};

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: postKeys.lists })
    .flatMap(([, pages]) => getPageItems(pages))
    .find(post => post.id === postId);
}

export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: Post) => Post | null,
): void {
  updateListedItems<Post>(queryClient, postKeys.lists, post => post.id === postId, updatePost);
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
  updateListedPost(queryClient, postId, () => null);
}

export function removePostsAndComments(queryClient: QueryClient, authorId: string): void {
  const isByAuthor = (item: { authorId: string }) => item.authorId === authorId;
  for (const queryKey of [postKeys.lists, postKeys.allComments]) {
    updateListedItems(queryClient, queryKey, isByAuthor, () => null);
  }
}

export function writeLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
  const applyLike = (post: Post) =>
    post.isLiked === isLiked
      ? post
      : { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
  updateListedPost(queryClient, postId, applyLike);
  queryClient.setQueryData<Post>(postKeys.detail(postId), post => post && applyLike(post));
}

/** Puts the user's new post in their lists at once, so that it replaces the queued one in place. */
export function addOwnPost(queryClient: QueryClient, post: Post): void {
  removeListedPost(queryClient, post.id);
  for (const queryKey of [postKeys.following, postKeys.byAuthor(post.authorId)]) {
    queryClient.setQueryData<PostPages>(queryKey, pages => prependPageItem(pages, post));
  }
  void queryClient.invalidateQueries({ queryKey: postKeys.lists });
}
