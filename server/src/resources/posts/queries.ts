import { sql, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import { isPostVisible, isRouteVisible, isWalkVisible } from '../../database/visibility.js';
import { createNotFoundError } from '../../http/errors.js';
import { selectUserSummary } from '../users/userSummary.js';

/** Selects only what other users may see, also for the author, who thus sees what they shared. */
export function selectPosts(database: Database, viewerId: string) {
  return database
    .selectFrom('posts')
    .select([
      'posts.id',
      'posts.caption',
      'posts.photoIds',
      'posts.areaName',
      'posts.lat',
      'posts.lng',
      'posts.likeCount',
      'posts.commentCount',
      'posts.createdAt',
      selectUserSummary('posts.authorId').as('author'),
      sql<boolean>`(SELECT true FROM likes WHERE post_id = posts.id AND user_id = ${viewerId})
        IS NOT NULL`.as('isLiked'),
    ])
    .select(builder => [
      jsonObjectFrom(
        builder
          .selectFrom('walks')
          .select(['walks.id', 'title', 'distanceM', 'movingSeconds'])
          .select(['visiblePolyline', 'visibleSegmentStarts'])
          .whereRef('walks.id', '=', 'posts.walkId')
          .where(isWalkVisible(viewerId)),
      ).as('walk'),
      jsonObjectFrom(
        builder
          .selectFrom('routes')
          .select(['routes.id', 'name', 'distanceM', 'polyline', 'segmentStarts'])
          .whereRef('routes.id', '=', 'posts.routeId')
          .where(isRouteVisible(viewerId)),
      ).as('route'),
    ])
    .where(isPostVisible(viewerId));
}

export type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

export function getPost(database: Database, viewerId: string, postId: string): Promise<PostRow> {
  return selectPosts(database, viewerId)
    .where('posts.id', '=', postId)
    .executeTakeFirstOrThrow(() => createNotFoundError('post'));
}

/** Throws a 404 unless the viewer may see the post. */
export function requireVisiblePost(
  database: Database,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string; walkId: string | null }> {
  return database
    .selectFrom('posts')
    .select(['authorId', 'walkId'])
    .where('id', '=', postId)
    .where(isPostVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('post'));
}
