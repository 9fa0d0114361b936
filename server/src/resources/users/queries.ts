import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.js';
import { containsText } from '../../database/expressions.js';
import { isUserVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createNotFoundError } from '../../http/errors.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import type { SignPhotoUrl } from '../media/photoUrls.js';
import type { Person, Profile, UserSearchQuery } from './schemas.js';
import { toUserSummary, type UserSummaryRow } from './userSummary.js';

const TRIGRAM_LENGTH = 3;

const followColumns = {
  followers: { subject: 'follows.followeeId', listed: 'follows.followerId' },
  following: { subject: 'follows.followerId', listed: 'follows.followeeId' },
} as const;

export type FollowRelation = keyof typeof followColumns;

function isFollowing(followerId: unknown, followeeId: unknown): RawBuilder<boolean> {
  // A scalar subquery: PostgreSQL would hash all of a user's follows to evaluate EXISTS.
  return sql`(SELECT true FROM follows AS link
    WHERE link.follower_id = ${followerId} AND link.followee_id = ${followeeId}) IS NOT NULL`;
}

function selectPeople(database: Database, viewerId: string) {
  return database
    .selectFrom('users')
    .select(['users.id', 'users.displayName', 'users.avatarPhotoId', 'users.bio'])
    .select(isFollowing(viewerId, sql.ref('users.id')).as('isFollowed'))
    .where(isUserVisible(viewerId));
}

function toPerson(
  row: UserSummaryRow & { bio: string; isFollowed: boolean },
  signPhotoUrl: SignPhotoUrl,
): Person {
  return { ...toUserSummary(row, signPhotoUrl), bio: row.bio, isFollowed: row.isFollowed };
}

export async function assertUserVisible(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isUserVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('profile'));
}

export async function getProfile(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  userId: string,
): Promise<Profile> {
  const row = await selectPeople(database, viewerId)
    .innerJoin('followCounts', 'followCounts.userId', 'users.id')
    .select(['followerCount', 'followingCount', isFollowing(userId, viewerId).as('isFollower')])
    .where('users.id', '=', userId)
    .$narrowType<{ followerCount: number; followingCount: number }>()
    .executeTakeFirstOrThrow(() => createNotFoundError('profile'));
  const { isFollower, followerCount, followingCount } = row;
  return { ...toPerson(row, signPhotoUrl), isFollower, followerCount, followingCount };
}

export async function listFollows(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  userId: string,
  relation: FollowRelation,
  { cursor, limit }: TimePageQuery,
): Promise<Page<Person>> {
  await assertUserVisible(database, viewerId, userId);
  const { subject, listed } = followColumns[relation];
  const rows = await selectPeople(database, viewerId)
    .innerJoin('follows', listed, 'users.id')
    .select('follows.createdAt')
    .where(subject, '=', userId)
    .where(isAfterCursor(['follows.createdAt', listed], 'desc', cursor))
    .orderBy('follows.createdAt', 'desc')
    .orderBy(listed, 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.createdAt, row.id],
    row => toPerson(row, signPhotoUrl),
  );
}

/** Names that start with the text come first. Text too short for a trigram matches only those. */
export async function searchPeople(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  { q, cursor, limit }: UserSearchQuery,
): Promise<Page<Person>> {
  const searchText = q.replace(/\s+/g, ' ');
  const isPrefix = sql<boolean>`
    normalize_search_text(users.display_name) ^@ normalize_search_text(${searchText})`;
  const isShort = [...searchText].length < TRIGRAM_LENGTH;
  const matches = selectPeople(database, viewerId)
    .select(sql<number>`CASE WHEN ${isPrefix} THEN 0 ELSE 1 END`.as('rank'))
    .where(isShort ? isPrefix : containsText('users.displayName', searchText))
    .where('users.id', '<>', viewerId);
  const rows = await database
    .selectFrom(matches.as('matches'))
    .selectAll()
    .where(isAfterCursor(['rank', 'displayName', 'id'], 'asc', cursor))
    .orderBy('rank')
    .orderBy('displayName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.rank, row.displayName, row.id],
    row => toPerson(row, signPhotoUrl),
  );
}
