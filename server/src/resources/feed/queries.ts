import { sql, type RawBuilder } from 'kysely';
import { asPreparedStatement, hideFromPlanner } from '../../database/preparedStatements.js';
import { isPostVisible, isUserVisible } from '../../database/visibility.js';
import type { Coordinate } from '../../geometry/track.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import { toPost } from '../posts/mappers.js';
import { selectPosts } from '../posts/queries.js';
import type { Post } from '../posts/schemas.js';

const NEARBY_RADIUS_KM = 25;
const SCANNED_POSTS_PER_KEY = 5;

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

/** The arguments that both ways of finding a page share. `keys` is in scope as a table. */
interface PageSearch {
  column: FeedSource['column'];
  /** The post is visible and follows the cursor. */
  isCandidate: RawBuilder<boolean>;
  rowCount: RawBuilder<number>;
}

/**
 * Reads everyone's newest posts, which soon fills a page when the keys account for many of them.
 * Gives null, rather than an incomplete page, once it has cost a fraction of mergePostsOfKeys.
 */
function scanNewestPosts({ column, isCandidate, rowCount }: PageSearch) {
  // IS TRUE makes the planner hash the keys and keep the index order, where it would join and sort.
  return sql`
    SELECT array_agg(id) FROM (
      SELECT id FROM (
        SELECT posts.created_at, posts.id, ${sql.ref(column)} AS key FROM posts WHERE ${isCandidate}
        ORDER BY posts.created_at DESC, posts.id DESC
        LIMIT (SELECT count(*) * ${sql.lit(SCANNED_POSTS_PER_KEY)} FROM keys)
      ) AS newest
      WHERE (key IN (SELECT key FROM keys)) IS TRUE
      ORDER BY created_at DESC, id DESC LIMIT ${rowCount}
    ) AS page HAVING count(*) = ${rowCount}`;
}

/**
 * The newest N posts can only belong to the N keys with the newest first post, so this reads one
 * index entry for each key and N for each of those keys. The cost does not depend on how many posts
 * there are, or on how old the newest one is.
 */
function mergePostsOfKeys({ column, isCandidate, rowCount }: PageSearch) {
  const selectPostsOfKey = (countPerKey: RawBuilder<number>) => sql`
    SELECT posts.created_at, posts.id FROM posts
    WHERE ${sql.ref(column)} = keys.key AND ${isCandidate}
    ORDER BY posts.created_at DESC, posts.id DESC LIMIT ${countPerKey}`;
  return sql`
    SELECT candidate.id
    FROM (
      SELECT keys.key FROM keys, LATERAL (${selectPostsOfKey(sql.lit(1))}) AS newest
      ORDER BY newest.created_at DESC, newest.id DESC LIMIT ${rowCount}
    ) AS keys, LATERAL (${selectPostsOfKey(rowCount)}) AS candidate
    ORDER BY candidate.created_at DESC, candidate.id DESC LIMIT ${rowCount}`;
}

/** An array of the IDs of the source's newest `rowCount` posts after `cursor`. */
function selectNewestPostIds(
  viewerId: string,
  { column, keys }: FeedSource,
  cursor: TimePageQuery['cursor'],
  rowCount: number,
) {
  const search: PageSearch = {
    column,
    isCandidate: sql`${isPostVisible(viewerId)}
      AND ${isAfterCursor(['posts.createdAt', 'posts.id'], 'desc', cursor)}`,
    rowCount: hideFromPlanner(rowCount, 'integer'),
  };
  return sql`(
    WITH keys (key) AS (${keys})
    SELECT coalesce((${scanNewestPosts(search)}), ARRAY(${mergePostsOfKeys(search)})))::uuid[]`;
}

export async function listPosts(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  source: FeedSource,
  { cursor, limit }: TimePageQuery,
): Promise<Page<Post>> {
  const postIds = selectNewestPostIds(viewerId, source, cursor, limit + 1);
  const rows = await selectPosts(database, viewerId)
    .where(sql<boolean>`posts.id = ANY (${postIds})`)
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
