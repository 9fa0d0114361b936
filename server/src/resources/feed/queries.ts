import { sql, type RawBuilder } from 'kysely';
import type { Operand } from '../../database/compileOnce.js';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import { isPostVisible, isUserVisible } from '../../database/visibility.js';
import type { Coordinate } from '../../geometry/track.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import { toPost } from '../posts/mappers.js';
import { selectPosts } from '../posts/queries.js';
import type { Post } from '../posts/schemas.js';

const NEARBY_RADIUS_KM = 25;

/** The posts whose `column` is one of `keys`. An index lists each key's posts, newest first. */
export interface FeedSource {
  column: 'posts.authorId' | 'posts.gridCell';
  keys: RawBuilder<unknown>;
}

export function createAuthorSource(authorId: string): FeedSource {
  return { column: 'posts.authorId', keys: sql`SELECT ${authorId}::uuid` };
}

/** Includes the viewer's own posts. */
export function createFollowingSource(viewerId: string): FeedSource {
  return {
    column: 'posts.authorId',
    keys: sql`
      SELECT followee_id FROM follows
      WHERE follower_id = ${viewerId} AND ${isUserVisible(viewerId, 'follows.followeeId')}
      UNION ALL SELECT ${viewerId}::uuid`,
  };
}

export function createNearbySource({ lat, lng }: Coordinate): FeedSource {
  return {
    column: 'posts.gridCell',
    keys: sql`SELECT * FROM list_grid_cells(${lat}, ${lng}, ${sql.lit(NEARBY_RADIUS_KM)})`,
  };
}

/**
 * Merges the keys' posts. The newest N posts can only belong to the N keys with the newest first
 * post, so this reads one index entry for each key and N for each of those keys. The cost does not
 * depend on how many posts there are, or on how old the newest one is.
 */
function selectNewestPostIds(
  viewerId: string,
  { column, keys }: FeedSource,
  cursor: TimePageQuery['cursor'],
  rowCount: number,
) {
  const selectPostsOfKey = (countPerKey: Operand<number>) => sql`
    SELECT posts.created_at, posts.id FROM posts
    WHERE ${sql.ref(column)} = source.key AND ${isPostVisible(viewerId)}
      AND ${isAfterCursor(['posts.createdAt', 'posts.id'], 'desc', cursor)}
    ORDER BY posts.created_at DESC, posts.id DESC LIMIT ${countPerKey}`;
  return sql`
    SELECT candidate.id
    FROM (
      SELECT source.key FROM (${keys}) AS source (key), LATERAL (${selectPostsOfKey(sql.lit(1))}) AS newest
      ORDER BY newest.created_at DESC, newest.id DESC LIMIT ${rowCount}
    ) AS source, LATERAL (${selectPostsOfKey(rowCount)}) AS candidate
    ORDER BY candidate.created_at DESC, candidate.id DESC LIMIT ${rowCount}`;
}

export async function listPosts(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  source: FeedSource,
  { cursor, limit }: TimePageQuery,
): Promise<Page<Post>> {
  const postIds = selectNewestPostIds(viewerId, source, cursor, limit + 1);
  const rows = await selectPosts(database, viewerId)
    .where(sql<boolean>`posts.id = ANY (ARRAY(${postIds}))`)
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .modifyEnd(asPreparedStatement)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.createdAt, row.id],
    row => toPost(row, signPhotoUrl),
  );
}
