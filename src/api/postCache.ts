import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Coordinate } from '../utils/geometry';
import { getPageItems, prependPageItem, updatePageItems } from './pagination';
import type { Schemas } from './types';

export type Post = Schemas['Post'];
export type PostPages = InfiniteData<Schemas['PostPage']>;

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  following: ['posts', 'list', 'following'],
  allNearby: ['posts', 'list', 'nearby'],
  nearby: (origin: Coordinate): QueryKey => ['posts', 'list', 'nearby', origin],
  byAuthor: (authorId: string): QueryKey => ['posts', 'list', 'author', authorId],
  detail: (postId: string): QueryKey => ['posts', 'detail', postId],
};

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: postKeys.lists })
    .flatMap(([, pages]) => getPageItems(pages))
    .find(post => post.id === postId);
}

/** Leaves other lists alone, since writing a list marks it as fresh. */
function updateListsWithPost(
  queryClient: QueryClient,
  postId: string,
  updatePosts: (posts: Post[]) => Post[],
) {
  queryClient.setQueriesData<PostPages>({ queryKey: postKeys.lists }, pages =>
    getPageItems(pages).some(post => post.id === postId)
      ? updatePageItems(pages, updatePosts)
      : undefined,
  );
}

export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: Post) => Post,
): void {
  updateListsWithPost(queryClient, postId, posts =>
    posts.map(post => (post.id === postId ? updatePost(post) : post)),
  );
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
  updateListsWithPost(queryClient, postId, posts => posts.filter(post => post.id !== postId));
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
